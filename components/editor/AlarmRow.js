import Bell from 'lucide-react-native/icons/bell';

import { useDisplay } from '../../context/DisplayProvider';
import { useSheets } from '../../context/SheetContext';
import { formatAlarm, formatAlarmSummary, getAlarmChoices } from '../../util/draft/alarms';
import { formatCount } from '../../util/time/format';
import DetailRow from '../ui/DetailRow';
import MenuSheet from '../ui/MenuSheet';
import LockedRow from './LockedRow';

const LOCKED_REASON = 'Changing this would remove the event’s location alarm.';

/** Edits the alarm nearest the start. `storedOffset` stays on offer when it is not a usual choice. */
export default function AlarmRow({
  alarmOffset,
  storedOffset,
  otherAlarmCount,
  isAllDay,
  isLocked,
  onEdit,
}) {
  const display = useDisplay();
  const { showSheet } = useSheets();

  async function pickAlarm() {
    const offsets = getAlarmChoices(isAllDay, storedOffset);
    const offset = await showSheet(MenuSheet, {
      title: 'Alarm',
      message:
        otherAlarmCount > 0
          ? `The event keeps its ${formatCount(otherAlarmCount, 'other alarm')}.`
          : undefined,
      options: offsets.map((value) => ({
        value,
        label: formatAlarm(value, isAllDay, display),
      })),
      selectedValue: alarmOffset,
    });
    if (offset !== undefined) {
      onEdit({ alarmOffset: offset });
    }
  }

  const rowProps = {
    icon: Bell,
    label: 'Alarm',
    value: formatAlarmSummary({ alarmOffset, otherAlarmCount, isAllDay }, display),
  };
  return isLocked ? (
    <LockedRow {...rowProps} reason={LOCKED_REASON} />
  ) : (
    <DetailRow {...rowProps} onPress={pickAlarm} />
  );
}

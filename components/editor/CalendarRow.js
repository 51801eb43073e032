import CalendarIcon from 'lucide-react-native/icons/calendar';

import { useSheets } from '../../context/SheetContext';
import { useCalendars } from '../../hooks/useCalendars';
import { useSetting } from '../../store/settingsStore';
import groupCalendarsByAccount from '../../util/calendar/groupCalendarsByAccount';
import { getTargetCalendars } from '../../util/draft/targetCalendars';
import DetailRow from '../ui/DetailRow';
import MenuSheet from '../ui/MenuSheet';
import LockedRow from './LockedRow';

const LOCKED_REASON = 'This phone can’t move a saved event without losing details.';

function getOptions(calendars, hiddenCalendarIds) {
  return groupCalendarsByAccount(calendars).flatMap((account) =>
    account.calendars.map(({ id, title, color }, index) => ({
      value: id,
      label: title,
      dotColor: color,
      heading: index === 0 ? account.sourceName : undefined,
      description: hiddenCalendarIds.includes(id) ? 'Hidden on your timeline' : undefined,
    })),
  );
}

export default function CalendarRow({ calendarId, isLocked, onEdit }) {
  const { showSheet } = useSheets();
  const { data: calendars = [] } = useCalendars();
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  const calendar = calendars.find(({ id }) => id === calendarId);
  const targets = getTargetCalendars(calendars);

  async function pickCalendar() {
    const options = getOptions(targets, hiddenCalendarIds);
    const id = await showSheet(MenuSheet, {
      title: 'Calendar',
      options,
      selectedValue: calendarId,
    });
    if (id !== undefined) {
      onEdit({ calendarId: id });
    }
  }

  const rowProps = {
    icon: CalendarIcon,
    label: 'Calendar',
    value: calendar?.title ?? 'None',
    valueDotColor: calendar?.color,
  };
  return isLocked ? (
    <LockedRow {...rowProps} reason={LOCKED_REASON} />
  ) : (
    <DetailRow {...rowProps} onPress={targets.length > 0 ? pickCalendar : undefined} />
  );
}

import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import TextIcon from 'lucide-react-native/icons/text-align-start';

import { useServices } from '../../context/ServicesProvider';
import { getStoredAlarmOffset } from '../../util/draft/draft';
import { MAX_DISPLAYED_NOTES_LENGTH } from '../../util/draft/limits';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';
import AlarmRow from './AlarmRow';
import CalendarRow from './CalendarRow';
import NotesText from './NotesText';
import RepeatEndRow from './RepeatEndRow';
import RepeatRow from './RepeatRow';
import TextFieldRow from './TextFieldRow';

/** The rows below the time controls. The alarm and the repeat are blank until `isLoaded`. */
export default function DetailFields({
  base,
  draft,
  locationError,
  editedEvent,
  isLoaded,
  onEdit,
}) {
  const { capabilities } = useServices().calendar;
  const { alarms } = base.source;
  const { repeat } = draft;
  return (
    <RowGroup>
      <TextFieldRow
        icon={MapPin}
        label="Location"
        placeholder="Add a place"
        value={draft.location}
        error={locationError}
        onChangeText={(location) => onEdit({ location })}
      />
      {isLoaded ? (
        <AlarmRow
          alarmOffset={draft.alarmOffset}
          storedOffset={getStoredAlarmOffset(base.source, draft.isAllDay)}
          otherAlarmCount={draft.otherAlarmCount}
          isAllDay={draft.isAllDay}
          isLocked={alarms.some((alarm) => alarm.type === 'location')}
          onEdit={onEdit}
        />
      ) : (
        <DetailRow icon={Bell} label="Alarm" />
      )}
      {isLoaded ? (
        <RepeatRow
          repeat={repeat}
          storedRepeat={base.source.repeat}
          dateKey={draft.dateKey}
          hasUnknownRule={Boolean(editedEvent?.seriesId) && !base.source.repeat}
          onEdit={onEdit}
        />
      ) : (
        <DetailRow icon={Repeat} label="Repeat" />
      )}
      {repeat && repeat.frequency !== 'custom' && (
        <RepeatEndRow repeat={repeat} dateKey={draft.dateKey} onEdit={onEdit} />
      )}
      <CalendarRow
        calendarId={draft.calendarId}
        isLocked={Boolean(editedEvent) && !capabilities.canChangeCalendar}
        onEdit={onEdit}
      />
      {base.fields.notes.length > MAX_DISPLAYED_NOTES_LENGTH ? (
        <NotesText notes={draft.notes} />
      ) : (
        <TextFieldRow
          icon={TextIcon}
          label="Notes"
          placeholder="Add notes"
          canBreakLines
          value={draft.notes}
          onChangeText={(notes) => onEdit({ notes })}
        />
      )}
    </RowGroup>
  );
}

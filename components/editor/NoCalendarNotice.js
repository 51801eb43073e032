import { useCalendars } from '../../hooks/useCalendars';
import { getTargetCalendars, NO_TARGET_CALENDAR_MESSAGE } from '../../util/draft/targetCalendars';
import getErrorMessage from '../../util/calendar/getErrorMessage';
import Notice from '../ui/Notice';

/** Says why a new event has no calendar. */
export default function NoCalendarNotice() {
  const { data: calendars, error, refetch } = useCalendars();
  if (!calendars) {
    return (
      error && (
        <Notice
          isFlush
          message={getErrorMessage(error, 'load')}
          actionLabel="Try again"
          onAction={() => refetch()}
        />
      )
    );
  }
  return getTargetCalendars(calendars).length === 0 ? (
    <Notice isFlush message={NO_TARGET_CALENDAR_MESSAGE} />
  ) : (
    <Notice
      isFlush
      message="The calendars that accept new events are hidden. Pick one below to save this event."
    />
  );
}

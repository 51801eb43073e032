import { useCalendarsById } from '../../hooks/useCalendars';
import useReload from '../../hooks/useReload';
import Notice from '../ui/Notice';

const MAX_NAMED_CALENDAR_COUNT = 3;

function describeCalendars(titles) {
  const named = titles
    .slice(0, MAX_NAMED_CALENDAR_COUNT)
    .map((title) => `“${title}”`)
    .join(', ');
  const otherCount = titles.length - MAX_NAMED_CALENDAR_COUNT;
  return otherCount > 0 ? `${named} and ${otherCount} more` : named;
}

/** Says that the events on screen are incomplete, and names the calendars that failed. */
export default function LoadNotice({ hasError, failedCalendarIds }) {
  const calendarsById = useCalendarsById();
  const reload = useReload();
  const titles = failedCalendarIds.flatMap((id) => calendarsById.get(id)?.title ?? []);
  if (!hasError && titles.length === 0) {
    return null;
  }
  const message = hasError
    ? 'Couldn’t load the latest events.'
    : `Couldn’t load ${describeCalendars(titles)}.`;
  return <Notice message={message} actionLabel="Try again" onAction={reload} />;
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { useDisplay } from '../../context/DisplayProvider';
import useEventDetails from '../../hooks/useEventDetails';
import { formatTiming, quoteEventTitle } from '../../util/calendar/eventText';
import { getFirstDateKey } from '../../util/calendar/timing';
import { addDays } from '../../util/time/dateKeys';
import { formatShortDate } from '../../util/time/format';
import getNextWeekDateKey from '../../util/timeline/getNextWeekDateKey';
import MenuSheet from '../ui/MenuSheet';

export const PICK_DATE = 'pickDate';

/** Sheet content that closes with the date key to move `event` to, or with `PICK_DATE`. */
export default function MoveSheet({ event, onClose }) {
  const display = useDisplay();
  const { data: details } = useEventDetails(event);
  const dateKey = getFirstDateKey(event.timing, display.timeZone);
  const shortcuts = [
    { label: 'Tomorrow', icon: Sunrise, value: addDays(display.todayKey, 1) },
    { label: 'Next week', icon: CalendarRange, value: getNextWeekDateKey(dateKey, display) },
  ]
    .filter(({ value }) => value !== dateKey)
    .map((option) => ({
      ...option,
      detail: formatShortDate(option.value, display, display.todayKey),
    }));
  const warning = details?.hasGuests ? '\nThis event has guests. Moving can’t be undone.' : '';

  return (
    <MenuSheet
      title={`Move ${quoteEventTitle(event)} to…`}
      message={formatTiming(event.timing, display) + warning}
      options={[...shortcuts, { label: 'Pick a date', icon: CalendarDays, value: PICK_DATE }]}
      onClose={onClose}
    />
  );
}

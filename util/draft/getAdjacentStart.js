import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/units';
import { getMinutesOfDay, toInstantMs } from '../time/zones';
import { getAdjacentStep } from './limits';

/**
 * Returns the start one hour or one 5-minute step from `draft.startMinutes`, skipping a
 * daylight-saving gap. At either end of the day the start stays as it is.
 *
 * @param {'hour' | 'minute'} unit
 * @param {1 | -1} direction
 */
export default function getAdjacentStart({ dateKey, startMinutes }, unit, direction, timeZone) {
  let minutes = startMinutes;
  do {
    minutes =
      unit === 'hour'
        ? minutes + direction * MINUTES_PER_HOUR
        : getAdjacentStep(minutes, direction);
    if (minutes < 0 || minutes >= MINUTES_PER_DAY) {
      return startMinutes;
    }
  } while (getMinutesOfDay(toInstantMs(dateKey, minutes, timeZone), timeZone) !== minutes);
  return minutes;
}

import { useDisplay } from '../context/DisplayProvider';
import { useClockStore } from '../store/clockStore';
import { formatZoneCity } from '../util/time/format';
import { getOffsetMinutes } from '../util/time/zones';

/** Returns "Tokyo time" while the chosen zone's offset differs from the device's, otherwise null. */
export default function useTimeZoneLabel() {
  const { timeZone, deviceTimeZone } = useDisplay();
  const isDeviceOffset = useClockStore(
    ({ nowMs }) => getOffsetMinutes(nowMs, timeZone) === getOffsetMinutes(nowMs, deviceTimeZone),
  );
  return isDeviceOffset ? null : `${formatZoneCity(timeZone)} time`;
}

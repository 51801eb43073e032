import { useDisplay } from '../context/DisplayProvider';
import { useSetting } from '../store/settingsStore';

/** Returns the zone that the user picked, or null while the display follows the device's zone. */
export default function useChosenTimeZone() {
  const { timeZone } = useDisplay();
  return useSetting('timeZone') === timeZone ? timeZone : null;
}

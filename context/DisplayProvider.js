import { createContext, use } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useClockStore } from '../store/clockStore';
import { useSetting } from '../store/settingsStore';
import { DEVICE_TIME_ZONE } from '../util/settings/settingsFormat';
import { getDateKey, isSupportedTimeZone } from '../util/time/zones';

const DisplayContext = createContext(null);

/**
 * Returns the `DisplayOptions` of util/time/format plus `todayKey`, `weekStart` and
 * `deviceTimeZone`. The object keeps its identity until one of them changes.
 */
export function useDisplay() {
  return use(DisplayContext);
}

export default function DisplayProvider({ children }) {
  const chosenTimeZone = useSetting('timeZone');
  const weekStart = useSetting('weekStart');
  const isChosenZoneUsable =
    chosenTimeZone !== DEVICE_TIME_ZONE && isSupportedTimeZone(chosenTimeZone);

  const display = useClockStore(
    useShallow(({ nowMs, deviceLocale }) => {
      const timeZone = isChosenZoneUsable ? chosenTimeZone : deviceLocale.timeZone;
      return {
        timeZone,
        deviceTimeZone: deviceLocale.timeZone,
        uses24hourClock: deviceLocale.uses24hourClock,
        isMonthFirst: deviceLocale.isMonthFirst,
        todayKey: getDateKey(nowMs, timeZone),
        weekStart,
      };
    }),
  );

  return <DisplayContext value={display}>{children}</DisplayContext>;
}

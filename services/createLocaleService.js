import { getCalendars, getLocales } from 'expo-localization';

/** Regions that write the month before the day. */
const MONTH_FIRST_REGIONS = 'AS CA CN FM GU HU JP KR LT MH MN MP PH PR TW UM US VI'.split(' ');

/** expo-localization numbers the weekdays from 1. */
const SUNDAY = 1;

export default function createLocaleService() {
  return {
    /** Reads the phone's settings anew on each call. */
    getDeviceLocale() {
      const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
      const [{ regionCode }] = getLocales();
      return {
        timeZone,
        uses24hourClock,
        isMonthFirst: MONTH_FIRST_REGIONS.includes(regionCode),
        weekStart: firstWeekday === SUNDAY ? 0 : 1,
      };
    },
  };
}

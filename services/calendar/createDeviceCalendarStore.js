import * as expoCalendar from 'expo-calendar';
import { getCalendars as getRegionCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import provider from '../../modules/calendar-provider';
import createAndroidCalendarStore from './android/createAndroidCalendarStore';
import createIosCalendarStore from './ios/createIosCalendarStore';

function getDeviceTimeZone() {
  return getRegionCalendars()[0].timeZone;
}

/** @returns {import('../../util/calendar/types').CalendarStore} */
export default function createDeviceCalendarStore() {
  return Platform.OS === 'ios'
    ? createIosCalendarStore({ expoCalendar, provider, getDeviceTimeZone })
    : createAndroidCalendarStore({ expoCalendar, provider });
}

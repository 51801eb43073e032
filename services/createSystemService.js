import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Linking, Platform } from 'react-native';

import { getHttpsUrl, getMapsUrl } from '../util/calendar/locationUrls';
import { MS_PER_SECOND } from '../util/time/units';

/** iOS counts the time in a calshow: URL in seconds from this instant. */
const APPLE_EPOCH_MS = Date.UTC(2001, 0, 1);

function getCalendarUrl(instantMs) {
  return Platform.OS === 'ios'
    ? `calshow:${Math.floor((instantMs - APPLE_EPOCH_MS) / MS_PER_SECOND)}`
    : `content://com.android.calendar/time/${instantMs}`;
}

/** Creating the service holds the splash screen until `hideSplashScreen` is called. */
export default function createSystemService() {
  SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig.version,
    hideSplashScreen: () => SplashScreen.hide(),
    setWindowColor: (color) => SystemUI.setBackgroundColorAsync(color),
    openSettings: () => Linking.openSettings(),
    openCalendarApp: (instantMs) => Linking.openURL(getCalendarUrl(instantMs)),
    openLocation: (location) =>
      Linking.openURL(getHttpsUrl(location) ?? getMapsUrl(location, Platform.OS)),
  };
}

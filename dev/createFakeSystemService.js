import { version } from '../package.json';

/** Logs what a phone would open. */
export default function createFakeSystemService() {
  const log = [];
  const createLogger = (type) => async (value) => {
    log.push({ type, value });
  };
  return {
    service: {
      appVersion: version,
      hideSplashScreen: createLogger('hideSplashScreen'),
      setWindowColor: createLogger('setWindowColor'),
      openSettings: createLogger('openSettings'),
      openCalendarApp: createLogger('openCalendarApp'),
      openLocation: createLogger('openLocation'),
    },
    controls: { getSystemLog: () => [...log] },
  };
}

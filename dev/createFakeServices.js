import {
  createDefaultSettings,
  serializeSettings,
  SETTINGS_STORAGE_KEY,
} from '../util/settings/settingsFormat';
import createFakeCalendarStore from './calendar/createFakeCalendarStore';
import createFakeFeedbackService from './createFakeFeedbackService';
import createFakeLocaleService from './createFakeLocaleService';
import createFakeSensorService from './createFakeSensorService';
import createFakeSystemService from './createFakeSystemService';

/** Wraps `backend`, an AsyncStorage-like object, with a seeded settings row and failing writes. */
function createFakeStorage(backend, settings) {
  const seededRow = settings
    ? serializeSettings({ ...createDefaultSettings(), ...settings })
    : null;
  let isFailing = false;

  async function runWrite(write) {
    if (isFailing) {
      throw new Error('The fake storage is set to reject writes.');
    }
    await write();
  }

  return {
    service: {
      getItem: async (key) =>
        (await backend.getItem(key)) ?? (key === SETTINGS_STORAGE_KEY ? seededRow : null),
      setItem: (key, value) => runWrite(() => backend.setItem(key, value)),
      removeItem: (key) => runWrite(() => backend.removeItem(key)),
    },
    controls: {
      setStorageFailing(shouldFail) {
        isFailing = shouldFail;
      },
    },
  };
}

/** Returns the `services` for App and the `controls` that drive them. docs/testing.md has both. */
export default function createFakeServices(scenario, storageBackend) {
  const calendar = createFakeCalendarStore(scenario);
  const fakes = {
    calendar: { service: calendar.store, controls: calendar.controls },
    feedback: createFakeFeedbackService(),
    locale: createFakeLocaleService(scenario),
    sensors: createFakeSensorService(scenario),
    storage: createFakeStorage(storageBackend, scenario.settings),
    system: createFakeSystemService(),
  };
  return {
    services: Object.fromEntries(Object.entries(fakes).map(([name, fake]) => [name, fake.service])),
    controls: Object.assign({}, ...Object.values(fakes).map((fake) => fake.controls)),
  };
}

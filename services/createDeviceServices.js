import AsyncStorage from '@react-native-async-storage/async-storage';

import createDeviceCalendarStore from './calendar/createDeviceCalendarStore';
import createFeedbackService from './createFeedbackService';
import createLocaleService from './createLocaleService';
import createSensorService from './createSensorService';
import createSystemService from './createSystemService';

export default function createDeviceServices() {
  return {
    calendar: createDeviceCalendarStore(),
    feedback: createFeedbackService(),
    locale: createLocaleService(),
    sensors: createSensorService(),
    storage: AsyncStorage,
    system: createSystemService(),
  };
}

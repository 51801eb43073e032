import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import ProximitySensor from '../../../modules/proximity-sensor';
import createSensorService from '../../../services/createSensorService';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

jest.mock('../../../modules/proximity-sensor', () => ({ addListener: jest.fn() }));

test('samples the accelerometer at 50 Hz and converts timestamps to milliseconds', () => {
  const listener = jest.fn();
  createSensorService().subscribeToAccelerometer(listener);
  Accelerometer.addListener.mock.lastCall[0]({ x: 1, y: 2, z: 3, timestamp: 4.5 });
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  expect(listener).toHaveBeenCalledWith({ x: 1, y: 2, z: 3, timestampMs: 4500 });
});

test('passes a proximity reading as a boolean', () => {
  const listener = jest.fn();
  createSensorService().subscribeToProximity(listener);
  ProximitySensor.addListener.mock.lastCall[1]({ isNear: true });
  expect(listener).toHaveBeenCalledWith(true);
});

test.each([
  ['subscribeToAccelerometer', Accelerometer],
  ['subscribeToProximity', ProximitySensor],
])('%s returns a function that removes the native listener', (name, nativeModule) => {
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });
  const unsubscribe = createSensorService()[name](jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('reports that only iOS blanks the screen', () => {
  expect(createSensorService().isScreenBlankedWhenNear).toBe(Platform.OS === 'ios');
});

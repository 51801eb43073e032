import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import createFeedbackService from '../../../services/createFeedbackService';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('plays in a mode that obeys silent mode and leaves other audio playing', async () => {
  await createFeedbackService().playSound('save');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('reuses and rewinds the player of a sound', async () => {
  const { playSound } = createFeedbackService();
  await playSound('delete');
  await playSound('delete');
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  const player = createAudioPlayer.mock.results[0].value;
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test.each([
  [
    'expand',
    { ios: [impactAsync, 'soft'], android: [performAndroidHapticsAsync, 'context-click'] },
  ],
  ['save', { ios: [impactAsync, 'light'], android: [performAndroidHapticsAsync, 'virtual-key'] }],
  ['step', { ios: [selectionAsync], android: [performAndroidHapticsAsync, 'clock-tick'] }],
])('vibrates for "%s" with an effect of the platform', async (name, callsByPlatform) => {
  const [expectedFunction, ...expectedArguments] = callsByPlatform[Platform.OS];
  await createFeedbackService().vibrate(name);
  expect(expectedFunction).toHaveBeenCalledWith(...expectedArguments);
});

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const SOUND_ASSETS = {
  save: require('../assets/sounds/save.wav'),
  delete: require('../assets/sounds/delete.wav'),
  shake: require('../assets/sounds/shake.wav'),
};

/** Without this mode, playback takes the audio focus and ignores the ringer switch. */
const AUDIO_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

const VIBRATIONS = Platform.select({
  ios: {
    expand: () => impactAsync(ImpactFeedbackStyle.Soft),
    save: () => impactAsync(ImpactFeedbackStyle.Light),
    step: () => selectionAsync(),
  },
  // These constants exist on every API level. `Confirm` and `Segment_Tick` reject on older ones.
  android: {
    expand: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
    save: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
    step: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  },
});

/**
 * @typedef {object} FeedbackService
 * @property {(name: 'save' | 'delete' | 'shake') => Promise<void>} playSound
 * @property {(name: 'expand' | 'save' | 'step') => Promise<void>} vibrate
 *
 * @returns {FeedbackService}
 */
export default function createFeedbackService() {
  const playersByName = {};

  return {
    async playSound(name) {
      await setAudioModeAsync(AUDIO_MODE);
      playersByName[name] ??= createAudioPlayer(SOUND_ASSETS[name]);
      // `play` does not rewind a player that has finished.
      await playersByName[name].seekTo(0);
      playersByName[name].play();
    },

    async vibrate(name) {
      await VIBRATIONS[name]();
    },
  };
}

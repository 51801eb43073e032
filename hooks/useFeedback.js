import { useRef } from 'react';

import { useServices } from '../context/ServicesProvider';
import { getSettings } from '../store/settingsStore';

/** Faster vibrations merge into a buzz during a drag. */
const MIN_STEP_INTERVAL_MS = 60;

/** Feedback is decoration, so its failure must not reach the action that it accompanies. */
async function runIgnoringErrors(action) {
  try {
    await action();
  } catch {}
}

/**
 * Returns `playSound('save' | 'delete' | 'shake')` and `vibrate('expand' | 'save' | 'step')`.
 * Both obey the settings and never throw.
 */
export default function useFeedback() {
  const { feedback } = useServices();
  const lastStepMs = useRef(-Infinity);

  function playSound(name) {
    if (getSettings().soundOn) {
      runIgnoringErrors(() => feedback.playSound(name));
    }
  }

  function vibrate(name) {
    if (name === 'step') {
      const nowMs = performance.now();
      if (nowMs - lastStepMs.current < MIN_STEP_INTERVAL_MS) {
        return;
      }
      lastStepMs.current = nowMs;
    }
    if (getSettings().vibrationOn) {
      runIgnoringErrors(() => feedback.vibrate(name));
    }
  }

  return { playSound, vibrate };
}

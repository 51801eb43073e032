import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import Toast from './Toast';

const CONFIRMATION_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 8000;

function getDurationMs({ isError, actionLabel }) {
  if (actionLabel) {
    return ACTION_DURATION_MS;
  }
  return isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
}

/**
 * Replaces the current toast and announces it to screen readers.
 *
 * @param {{ isError?: boolean, actionLabel?: string, onAction?: () => void }} [options]
 *   `onAction` runs at most once.
 */
export default function showToast(message, options = {}) {
  let hasActionRun = false;

  function runAction() {
    if (!hasActionRun) {
      hasActionRun = true;
      toast.dismiss(toastId);
      options.onAction();
    }
  }

  const toastId = toast.custom(<Toast message={message} {...options} onAction={runAction} />, {
    duration: getDurationMs(options),
  });
  const announcement = options.actionLabel
    ? `${message}. ${options.actionLabel} available.`
    : message;
  AccessibilityInfo.announceForAccessibility(announcement);
}

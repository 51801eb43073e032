import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import Toast from './Toast';

const CONFIRMATION_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 8000;

/** A request is the `{ message, options }` of a `showToast` call. */
let latestRequest = null;
let deferredRequest = null;
let visibleToast = null;
let blockCount = 0;

function getDurationMs({ isError, actionLabel }) {
  if (actionLabel) {
    return ACTION_DURATION_MS;
  }
  return isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
}

function presentToast(request) {
  const { message, options } = request;
  let hasActionRun = false;

  function clearVisibleToast() {
    if (visibleToast?.toastId === toastId) {
      visibleToast = null;
    }
  }

  function runAction() {
    if (!hasActionRun) {
      hasActionRun = true;
      clearVisibleToast();
      toast.dismiss(toastId);
      options.onAction();
    }
  }

  const toastId = toast.custom(<Toast message={message} {...options} onAction={runAction} />, {
    duration: getDurationMs(options),
    onDismiss: clearVisibleToast,
    onAutoClose: clearVisibleToast,
  });
  visibleToast = { toastId, request };
  const announcement = options.actionLabel
    ? `${message}. ${options.actionLabel} available.`
    : message;
  AccessibilityInfo.announceForAccessibility(announcement);
}

function presentOrDeferToast(request) {
  deferredRequest = blockCount > 0 ? request : null;
  if (!deferredRequest) {
    presentToast(request);
  }
}

/**
 * Dismisses the visible toast. The returned function shows it again if it has an action and no
 * later toast has replaced it.
 */
export function suspendToast() {
  const { toastId, request } = visibleToast ?? {};
  if (request) {
    visibleToast = null;
    toast.dismiss(toastId);
  }
  return function resumeToast() {
    if (request?.options.actionLabel && request === latestRequest) {
      presentOrDeferToast(request);
    }
  };
}

/** Like `suspendToast`, and also defers new toasts until the returned function is called. */
export function blockToasts() {
  const resumeToast = suspendToast();
  blockCount += 1;
  return function unblockToasts() {
    blockCount -= 1;
    resumeToast();
    if (deferredRequest) {
      presentOrDeferToast(deferredRequest);
    }
  };
}

/**
 * Replaces the current toast and announces it to screen readers.
 *
 * @param {{ isError?: boolean, actionLabel?: string, onAction?: () => void }} [options]
 *   `onAction` runs at most once.
 */
export default function showToast(message, options = {}) {
  latestRequest = { message, options };
  presentOrDeferToast(latestRequest);
}

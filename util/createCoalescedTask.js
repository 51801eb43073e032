/**
 * Coalesces bursts of requests for an async `task`. A run starts `delayMs` after a request, runs
 * never overlap, and a request during a run causes one more run. Unlike with a debounce, an endless
 * burst cannot postpone the task, and a slow task always gets to finish.
 */
export default function createCoalescedTask(task, delayMs) {
  let timeoutId = null;
  let isRequested = false;

  async function runTask() {
    isRequested = false;
    try {
      await task();
    } finally {
      timeoutId = isRequested ? setTimeout(runTask, delayMs) : null;
    }
  }

  return {
    request() {
      isRequested = true;
      timeoutId ??= setTimeout(runTask, delayMs);
    },
    cancel() {
      isRequested = false;
      clearTimeout(timeoutId);
      timeoutId = null;
    },
  };
}

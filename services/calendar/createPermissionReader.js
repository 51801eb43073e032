const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 30;

/**
 * On iOS the status can still read `undetermined` after a grant, and expo-calendar rejects every
 * call meanwhile. No answer is ever withdrawn to that status while the app runs.
 */
export default function createPermissionReader(expoCalendar) {
  let knownStatus = 'undetermined';

  function updateStatus({ status }) {
    knownStatus = status === 'undetermined' ? knownStatus : status;
    return knownStatus;
  }

  async function getPermission() {
    return updateStatus(await expoCalendar.getCalendarPermissions());
  }

  /** expo-calendar discards the user's answer, so this waits for the status to show it. */
  async function requestPermission() {
    updateStatus(await expoCalendar.requestCalendarPermissions());
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      const response = await expoCalendar.getCalendarPermissions();
      if (response.status !== 'undetermined') {
        return updateStatus(response);
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    // A denial that shows later replaces this assumption.
    knownStatus = knownStatus === 'denied' ? 'denied' : 'granted';
    return knownStatus;
  }

  return { getPermission, requestPermission };
}

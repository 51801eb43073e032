import { create } from 'zustand';

/**
 * @typedef {object} DeviceLocale
 * @property {string} timeZone
 * @property {boolean} uses24hourClock
 * @property {boolean} isMonthFirst
 * @property {0 | 1} weekStart
 */

/** The time and the phone's `DeviceLocale`, as of the last minute tick or foregrounding. */
export const useClockStore = create(() => ({ nowMs: 0, deviceLocale: null }));

/** Re-renders the caller every minute. */
export function useNowMs() {
  return useClockStore((state) => state.nowMs);
}

/** Reads the time of the last tick outside of rendering. */
export function getNowMs() {
  return useClockStore.getState().nowMs;
}

export function updateClock(deviceLocale) {
  useClockStore.setState({ nowMs: Date.now(), deviceLocale });
}

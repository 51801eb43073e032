import { create } from 'zustand';

import {
  createDefaultSettings,
  parseSettings,
  serializeSettings,
  SETTINGS_STORAGE_KEY,
} from '../util/settings/settingsFormat';

export const useSettingsStore = create(() => ({
  settings: createDefaultSettings(),
  defaults: createDefaultSettings(),
  storage: null,
  /** True while the latest write to `storage` has failed. The change still applies in memory. */
  hasWriteFailed: false,
}));

/** @param {keyof import('../util/settings/settingsFormat').Settings} name */
export function useSetting(name) {
  return useSettingsStore((state) => state.settings[name]);
}

/** Reads the settings outside of rendering. */
export function getSettings() {
  return useSettingsStore.getState().settings;
}

export async function loadSettings(storage, defaults) {
  const rowText = await storage.getItem(SETTINGS_STORAGE_KEY).catch(() => null);
  const settings = parseSettings(rowText, defaults);
  useSettingsStore.setState({ settings, defaults, storage, hasWriteFailed: false });
}

function trackWrite(write) {
  return write.then(
    () => useSettingsStore.setState({ hasWriteFailed: false }),
    () => useSettingsStore.setState({ hasWriteFailed: true }),
  );
}

/** Applies `changes` at once and stores them. Never rejects. */
export function updateSettings(changes) {
  const settings = { ...getSettings(), ...changes };
  useSettingsStore.setState({ settings });
  const { storage } = useSettingsStore.getState();
  return trackWrite(storage.setItem(SETTINGS_STORAGE_KEY, serializeSettings(settings)));
}

/** Returns to the first-run defaults and removes the stored row. Never rejects. */
export function resetSettings() {
  const { defaults, storage } = useSettingsStore.getState();
  useSettingsStore.setState({ settings: defaults });
  return trackWrite(storage.removeItem(SETTINGS_STORAGE_KEY));
}

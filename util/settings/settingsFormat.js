/**
 * The stored settings row: `{ "version": 1, "settings": { ... } }` as JSON.
 *
 * @typedef {object} Settings
 * @property {'beige' | 'night' | 'mint' | 'slate'} theme
 * @property {boolean} soundOn
 * @property {boolean} vibrationOn
 * @property {boolean} proximityOn
 * @property {0 | 1} weekStart 0 is Sunday, 1 is Monday.
 * @property {string} timeZone `DEVICE_TIME_ZONE` or an IANA name.
 * @property {string[]} hiddenCalendarIds
 * @property {boolean} permissionAsked
 * @property {string | null} lastCalendarId
 * @property {number | null} lastTimedAlarmOffset
 * @property {number | null} lastAllDayAlarmOffset
 */
import { THEMES } from '../theme/themes';

export const SETTINGS_STORAGE_KEY = 'settings';
export const DEVICE_TIME_ZONE = 'device';

const FORMAT_VERSION = 1;

const isBoolean = (value) => typeof value === 'boolean';
const isString = (value) => typeof value === 'string';
const isAlarmOffset = (value) => value === null || Number.isInteger(value);

const FIELD_VALIDATORS = {
  theme: (value) => Object.keys(THEMES).includes(value),
  soundOn: isBoolean,
  vibrationOn: isBoolean,
  proximityOn: isBoolean,
  weekStart: (value) => value === 0 || value === 1,
  timeZone: isString,
  hiddenCalendarIds: (value) => Array.isArray(value) && value.every(isString),
  permissionAsked: isBoolean,
  lastCalendarId: (value) => value === null || isString(value),
  lastTimedAlarmOffset: isAlarmOffset,
  lastAllDayAlarmOffset: isAlarmOffset,
};

/** @returns {Settings} */
export function createDefaultSettings({ isDarkMode = false, weekStart = 1 } = {}) {
  return {
    theme: isDarkMode ? 'night' : 'beige',
    soundOn: true,
    vibrationOn: true,
    proximityOn: true,
    weekStart,
    timeZone: DEVICE_TIME_ZONE,
    hiddenCalendarIds: [],
    permissionAsked: false,
    lastCalendarId: null,
    lastTimedAlarmOffset: null,
    lastAllDayAlarmOffset: null,
  };
}

function parseRow(rowText) {
  try {
    return JSON.parse(rowText)?.settings ?? {};
  } catch {
    return {};
  }
}

/**
 * Takes each missing or invalid field from `defaults`.
 *
 * @param {string | null} rowText
 * @returns {Settings}
 */
export function parseSettings(rowText, defaults) {
  const stored = parseRow(rowText);
  return Object.fromEntries(
    Object.entries(FIELD_VALIDATORS).map(([name, isValid]) => [
      name,
      isValid(stored[name]) ? stored[name] : defaults[name],
    ]),
  );
}

export function serializeSettings(settings) {
  return JSON.stringify({ version: FORMAT_VERSION, settings });
}

import {
  createDefaultSettings,
  parseSettings,
  serializeSettings,
} from '../../../util/settings/settingsFormat';

const DEFAULTS = createDefaultSettings();

const FORMAT_1_ROW =
  '{"version":1,"settings":{"theme":"mint","soundOn":false,"vibrationOn":false,"proximityOn":false,"weekStart":0,"timeZone":"Asia/Tokyo","hiddenCalendarIds":["7"],"permissionAsked":true,"lastCalendarId":"3","lastTimedAlarmOffset":-15,"lastAllDayAlarmOffset":-900}}';

test('reads every field of a format 1 row', () => {
  expect(parseSettings(FORMAT_1_ROW, DEFAULTS)).toEqual(JSON.parse(FORMAT_1_ROW).settings);
});

test('writes format 1', () => {
  expect(serializeSettings(JSON.parse(FORMAT_1_ROW).settings)).toBe(FORMAT_1_ROW);
});

test.each([null, '', '{"version":1,"sett', 'null', '7', '[]', '{"settings":null}'])(
  'falls back to the defaults for the row %j',
  (rowText) => {
    expect(parseSettings(rowText, DEFAULTS)).toEqual(DEFAULTS);
  },
);

test.each([
  ['theme', 'constructor'],
  ['theme', ['night']],
  ['weekStart', 3],
  ['timeZone', null],
  ['hiddenCalendarIds', [1]],
  ['lastTimedAlarmOffset', '15'],
])('replaces only the invalid %s %j', (name, value) => {
  const rowText = serializeSettings({ ...DEFAULTS, soundOn: false, [name]: value });
  expect(parseSettings(rowText, DEFAULTS)).toEqual({ ...DEFAULTS, soundOn: false });
});

test('starts with Night on a dark phone', () => {
  expect(createDefaultSettings({ isDarkMode: true }).theme).toBe('night');
});

import { formatOffset, formatTime } from '../../../util/time/format';
import { getOffsetMinutes } from '../../../util/time/zones';
import searchZones from '../../../util/zones/searchZones';
import { getSupportedZoneName } from '../../../util/zones/zoneList';

const EVENT_START_MS = Date.parse('2027-03-10T10:00:00Z');
const REJECTED_NAMES = ['Asia/Kolkata', 'Asia/Colombo'];

// An older phone: no `Intl.supportedValuesOf`, and some zone names throw.
beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.replaceProperty(globalThis, 'Intl', {
    DateTimeFormat: function createDateTimeFormat(locale, options) {
      if (REJECTED_NAMES.includes(options.timeZone)) {
        throw new RangeError(`Invalid time zone: ${options.timeZone}`);
      }
      return new DateTimeFormat(locale, options);
    },
  });
});

afterAll(() => jest.restoreAllMocks());

test('uses the former name of a zone whose current name the runtime rejects', () => {
  const timeZone = getSupportedZoneName(searchZones('Kolkata', EVENT_START_MS)[0]);
  expect(timeZone).toBe('Asia/Calcutta');
  expect(formatOffset(getOffsetMinutes(EVENT_START_MS, timeZone))).toBe('UTC+05:30');
  expect(formatTime(EVENT_START_MS, { timeZone, uses24hourClock: true })).toBe('15:30');
});

test('has no name for a rejected zone without a former name', () => {
  expect(getSupportedZoneName(searchZones('Colombo', EVENT_START_MS)[0])).toBeUndefined();
});

test('searches by offset among the zones that the runtime accepts', () => {
  expect(searchZones('+5:30', EVENT_START_MS).map(({ city }) => city)).toEqual(['Kolkata']);
});

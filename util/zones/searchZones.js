import normalizeForSearch from '../text/normalizeForSearch';
import { padTwoDigits } from '../time/dateKeys';
import { formatZoneCity } from '../time/format';
import { MINUTES_PER_HOUR } from '../time/units';
import { getOffsetMinutes } from '../time/zones';
import { getSupportedZoneName, getZones } from './zoneList';

/** Matches "+5", "UTC−03:30", "gmt+0530", "5:30" and their prefixes from the first digit. */
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-]?)(\d{1,2}?)(?::(\d{0,2})|(\d\d))?$/;

/** The largest difference between a zone's current offset and its standard offset. */
const MAX_DAYLIGHT_SAVING_HOURS = 2;

/** Returns normalized words, each preceded by one space. */
function normalizeWords(text) {
  const words = normalizeForSearch(text).replace(/[\s_/,.+−-]+/g, ' ');
  return ` ${words.trim()}`;
}

let cachedIndex;

function getIndex() {
  cachedIndex ??= getZones().map((zone) => ({
    zone,
    // A term ends with "|", so that a whole term can be told from the start of a longer one.
    text: normalizeWords([zone.city, zone.name, ...zone.aliases, ...zone.keywords, ''].join('| ')),
  }));
  return cachedIndex;
}

/** Lower is better: a whole term, then the start of the city, then any other match. */
function getRank(text, phrase) {
  if (text.startsWith(`${phrase}|`)) {
    return 0;
  }
  if (text.includes(`|${phrase}|`)) {
    return 1;
  }
  return text.startsWith(phrase) ? 2 : 3;
}

function searchByText(query) {
  const phrase = normalizeWords(query);
  const prefixes = phrase.split(/(?= )/);
  return getIndex()
    .filter(({ text }) => prefixes.every((prefix) => text.includes(prefix)))
    .map(({ zone, text }) => ({ zone, rank: getRank(text, phrase) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ zone }) => zone);
}

function searchByOffset({ sign, hours, minutesPrefix }, nowMs) {
  // The first lookup of a zone constructs an `Intl.DateTimeFormat`, so distant zones are skipped.
  const isCandidate = ({ standardOffsetMinutes }) =>
    (sign ? [Number(`${sign}${hours}`)] : [hours, -hours]).some(
      (signedHours) =>
        Math.abs(Math.trunc(standardOffsetMinutes / MINUTES_PER_HOUR) - signedHours) <=
        MAX_DAYLIGHT_SAVING_HOURS,
    );

  return getZones()
    .filter(isCandidate)
    .filter((zone) => {
      const zoneName = getSupportedZoneName(zone);
      if (zoneName === undefined) {
        return false;
      }
      const offsetMinutes = getOffsetMinutes(nowMs, zoneName);
      const absoluteMinutes = Math.abs(offsetMinutes);
      return (
        (sign === '' || offsetMinutes === 0 || sign === (offsetMinutes < 0 ? '-' : '+')) &&
        Math.floor(absoluteMinutes / MINUTES_PER_HOUR) === hours &&
        padTwoDigits(absoluteMinutes % MINUTES_PER_HOUR).startsWith(minutesPrefix)
      );
    });
}

/**
 * Returns the keyword that explains why `zone` matches `query`, such as "Mumbai" for Asia/Kolkata.
 * Returns undefined when the zone's own name explains it.
 */
export function findMatchedKeyword(zone, query) {
  const phrase = normalizeWords(query);
  const isMatch = (term) => normalizeWords(term).includes(phrase);
  return isMatch(zone.name)
    ? undefined
    : [...zone.keywords, ...zone.aliases.map(formatZoneCity)].find(isMatch);
}

/**
 * Returns the zones that match `query`: an offset at `nowMs`, or word prefixes of a city, country,
 * abbreviation or current or former name. A blank query matches every zone.
 */
export default function searchZones(query, nowMs) {
  const compactQuery = query.toLowerCase().replace(/\s/g, '').replace(/[−–]/, '-');
  if (compactQuery === '') {
    return getZones();
  }
  const match = OFFSET_PATTERN.exec(compactQuery);
  if (match === null) {
    return searchByText(query);
  }
  const [, sign, hours, separatedMinutes, compactMinutes] = match;
  const minutesPrefix = separatedMinutes ?? compactMinutes ?? '';
  return searchByOffset({ sign, hours: Number(hours), minutesPrefix }, nowMs);
}

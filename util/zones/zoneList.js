/**
 * The zones that the picker offers. The names are bundled because Hermes has no
 * `Intl.supportedValuesOf`; offsets come from the device.
 *
 * @typedef {object} Zone
 * @property {string} name The current IANA name.
 * @property {string} city
 * @property {string[]} aliases Former IANA names, which older systems still require.
 * @property {string[]} keywords The country, large cities and abbreviations.
 * @property {number} standardOffsetMinutes From the bundled data, without daylight saving.
 */
import { formatZoneCity } from '../time/format';
import { isSupportedTimeZone } from '../time/zones';

const UTC_ZONE = {
  name: 'UTC',
  city: 'UTC',
  aliases: ['Etc/UTC'],
  keywords: ['Coordinated Universal Time', 'GMT'],
  standardOffsetMinutes: 0,
};

/** Common country names that the bundled data lacks, by ISO 3166 code. */
const COUNTRY_SYNONYMS = {
  AE: ['UAE'],
  CI: ['Côte d’Ivoire'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  US: ['USA'],
};

/** A tzdb group holds the current and former names of one country's zones with the same rules. */
function createGroupZones(group, currentNames) {
  const memberNames = group.group.filter((name) => currentNames.has(name));
  const formerNames = group.group.filter((name) => !currentNames.has(name));
  const getCurrentName = (formerName) =>
    memberNames.find((name) => formatZoneCity(name) === formatZoneCity(formerName)) ?? group.name;
  const countryNames = [group.countryName, ...(COUNTRY_SYNONYMS[group.countryCode] ?? [])];
  const groupKeywords = [
    ...group.mainCities,
    group.alternativeName,
    group.abbreviation,
    group.dstAbbreviation,
  ].filter(Boolean);

  return memberNames.map((name) => ({
    name,
    city: formatZoneCity(name),
    aliases: formerNames.filter((formerName) => getCurrentName(formerName) === name),
    keywords: name === group.name ? [...countryNames, ...groupKeywords] : countryNames,
    standardOffsetMinutes: group.rawOffsetInMinutes,
  }));
}

let cachedZones;

/** @returns {Zone[]} Sorted by city. The data is loaded on the first call, not at launch. */
export function getZones() {
  if (cachedZones === undefined) {
    const currentNames = new Set(require('@vvo/tzdb/time-zones-names.json'));
    cachedZones = require('@vvo/tzdb/raw-time-zones.json')
      .flatMap((group) => createGroupZones(group, currentNames))
      .concat(UTC_ZONE)
      // `localeCompare` calls into the system for each comparison on Hermes. The names are ASCII.
      .sort((first, second) => (first.city.toLowerCase() < second.city.toLowerCase() ? -1 : 1));
  }
  return cachedZones;
}

/** Returns the name under which the runtime accepts `zone`, or undefined when it accepts none. */
export function getSupportedZoneName(zone) {
  return [zone.name, ...zone.aliases].find((name) => isSupportedTimeZone(name));
}

import timeZones from '@vvo/tzdb/raw-time-zones.json';

import type { Language } from '@/lib/i18n/languages';

import { getCountryName } from './countries';
import { getFormats } from './formats';

const MAX_CITY_COUNT = 2;

export function getZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Lists the time zones by country, after `firstTimeZones`, which may be aliases such as UTC. */
export function listTimeZoneOptions(language: Language, firstTimeZones: string[]) {
  const { joinParts } = getFormats(language);
  const collator = new Intl.Collator(language);

  function buildOption(
    name: string,
    zone = timeZones.find((candidate) => candidate.name === name),
  ) {
    return {
      value: name,
      label: joinParts(zone && getCountryName(zone.countryCode, language), getZoneCity(name)),
      description:
        zone && `${zone.alternativeName}: ${zone.mainCities.slice(0, MAX_CITY_COUNT).join(', ')}`,
    };
  }

  const otherOptions = timeZones
    .filter((zone) => !firstTimeZones.includes(zone.name))
    .map((zone) => buildOption(zone.name, zone))
    .sort((first, second) => collator.compare(first.label, second.label));
  return [...[...new Set(firstTimeZones)].map((name) => buildOption(name)), ...otherOptions];
}

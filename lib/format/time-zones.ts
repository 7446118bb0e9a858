import type { Language } from '@traklin/domain/account/session';
import timeZones from '@vvo/tzdb/raw-time-zones.json';

import hebrewCities from '@/locales/he/time-zone-cities.json';

import { getCountryName } from './countries';
import { getFormats } from './formats';

/** A zone's identifier holds its English city name, which is also the fallback. */
const CITY_NAMES: Record<Language, Partial<Record<string, string>>> = { en: {}, he: hebrewCities };

export function getZoneCity(timeZone: string, language: Language): string {
  return CITY_NAMES[language][timeZone] ?? timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Lists the time zones by country, after `firstTimeZones`, which may be aliases such as UTC. */
export function listTimeZoneOptions(language: Language, firstTimeZones: string[]) {
  const { joinParts } = getFormats(language);
  const collator = new Intl.Collator(language);

  function buildOption(
    name: string,
    zone = timeZones.find((candidate) => candidate.name === name),
  ) {
    const country = zone && getCountryName(zone.countryCode, language);
    const englishNames = zone && `${zone.alternativeName}: ${zone.mainCities.join(', ')}`;
    return {
      value: name,
      label: joinParts(country, getZoneCity(name, language)),
      description: language === 'en' ? zone?.alternativeName : undefined,
      keywords: joinParts(getZoneCity(name, 'en'), englishNames),
    };
  }

  const otherOptions = timeZones
    .filter((zone) => !firstTimeZones.includes(zone.name))
    .map((zone) => buildOption(zone.name, zone))
    .sort((first, second) => collator.compare(first.label, second.label));
  return [...[...new Set(firstTimeZones)].map((name) => buildOption(name)), ...otherOptions];
}

import type { Language } from '@traklin/domain/account/session';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import hebrewCountries from 'i18n-iso-countries/langs/he.json';

/** A country with several names lists its official one first. */
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: englishCountries.countries,
  he: hebrewCountries.countries,
};

export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES.en);

export function getCountryName(countryCode: string, language: Language): string {
  return [COUNTRY_NAMES[language][countryCode]].flat()[0] ?? countryCode;
}

import countryToCurrency from 'country-to-currency';

import { resolveCurrency } from './currency-symbols';
import type { Page } from './page';

const currencyByCountry: Record<string, string | undefined> = { ...countryToCurrency, UK: 'GBP' };

/** Country domains that are sold worldwide. */
const GENERIC_DOMAIN = /^(co|io|me|tv|cc|ai|ly|to|fm|ws|am|so|gg)$/;
const ACTIVE_CURRENCY = /currency\s*=\s*\{\s*"active"\s*:\s*"([A-Z]{3})"/;
const CURRENCY_SETTING =
  /[cC]urrency(?:_?[cC]ode|_?[iI]so)?\\?["']?\s*[:=]\s*\\?["']([A-Z]{3})\\?["']/;
const LOCALE_WITH_REGION = /^\/?[a-z]{2}[-_]([a-z]{2})(?:\/|$)/i;
const COUNTRY_SUBDOMAIN = /^(us|ca|au|nz|sg|hk|mx|uk|il)\./;
const COUNTRY_PATH = /^\/([a-z]{2})\/[a-z]{2}\/|^\/(us|ca|au|nz|sg|uk|il)\//;

/** English says nothing about the country, and `en-US` is the default of most shop themes. */
function getLocaleCountry(locale: string | undefined): string | undefined {
  if (!locale || /^en([-_]us)?$/i.test(locale)) return undefined;
  if (/^[a-z]{2}$/i.test(locale)) return new Intl.Locale(locale).maximize().region;
  return LOCALE_WITH_REGION.exec(locale)?.[1];
}

function listUrlCountries({ hostname, pathname }: URL): (string | undefined)[] {
  const topLevelDomain = hostname.split('.').at(-1) ?? '';
  return [
    LOCALE_WITH_REGION.exec(pathname)?.[1],
    GENERIC_DOMAIN.test(topLevelDomain) ? undefined : topLevelDomain,
    COUNTRY_SUBDOMAIN.exec(hostname)?.[1],
    COUNTRY_PATH.exec(pathname)?.slice(1).find(Boolean),
  ];
}

const getCountryCurrency = (country?: string) => currencyByCountry[country?.toUpperCase() ?? ''];

/** Lists the currencies that the page's markup, URL, scripts and language suggest, best first. */
export function listPageCurrencies({ $, url, getMeta }: Page): string[] {
  const scriptText = $('script').text();
  const locales = [$('html').attr('lang'), getMeta('og:locale', 'content-language')];
  const codes = [
    getMeta('product:price:currency', 'og:price:currency'),
    $('[itemprop=priceCurrency]').attr('content'),
    ACTIVE_CURRENCY.exec(scriptText)?.[1],
    ...listUrlCountries(url).map(getCountryCurrency),
    CURRENCY_SETTING.exec(scriptText)?.[1],
    ...locales.map(getLocaleCountry).map(getCountryCurrency),
  ];
  return codes.flatMap((code) => resolveCurrency(code, []) ?? []);
}

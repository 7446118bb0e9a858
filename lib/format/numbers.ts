import { getMinorDigits, toMajorUnits } from '@traklin/domain/money/currencies';

const BYTES_PER_KILOBYTE = 1024;
const BASIS_POINTS_PER_PERCENT = 100;

export function createNumberFormats(locale: string) {
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const formatsByCurrency = new Map<string, Intl.NumberFormat>();

  function formatMoney(amountMinor: number, currency: string): string {
    let currencyFormat = formatsByCurrency.get(currency);
    if (!currencyFormat) {
      const digitCount = getMinorDigits(currency);
      currencyFormat = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
      formatsByCurrency.set(currency, currencyFormat);
    }
    return currencyFormat.format(toMajorUnits(amountMinor, currency));
  }

  function formatFileSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    if (kilobytes < BYTES_PER_KILOBYTE) return `${decimalFormat.format(kilobytes)} KB`;
    return `${decimalFormat.format(Math.round((kilobytes / BYTES_PER_KILOBYTE) * 10) / 10)} MB`;
  }

  return {
    formatMoney,
    formatFileSize,
    formatNumber: (value: number) => decimalFormat.format(value),
    /** `ratio` is 0 to 1. */
    formatPercent: (ratio: number) => percentFormat.format(ratio),
    /** Formats 1750 as `17.5%`. */
    formatBasisPoints: (basisPoints: number) =>
      `${decimalFormat.format(basisPoints / BASIS_POINTS_PER_PERCENT)}%`,
  };
}

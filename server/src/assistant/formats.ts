import type { Language } from '@traklin/domain/account/session';
import type { DateRange } from '@traklin/domain/core/dates';
import type { Money } from '@traklin/domain/money/totals';

import { formatMoney, isolateText } from '../formats';
import { isHebrew } from './matching/word-forms';
import { answerTexts } from './texts/answer-texts';

export type AnswerFormats = ReturnType<typeof createAnswerFormats>;

export function createAnswerFormats(language: Language, timeZone: string) {
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });

  /** Puts `text` on one line, and isolates it wherever two directions can meet. */
  function formatUserText(text: string): string {
    const line = text.replace(/\s+/g, ' ');
    return language === 'he' || isHebrew(line) ? isolateText(line) : line;
  }

  function formatAmounts(amounts: Money[]): string {
    return amounts
      .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency, language))
      .map(formatUserText)
      .join(' + ');
  }

  function formatDateTime(instant: string): string {
    return new Date(instant).toLocaleString(language, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    });
  }

  function formatDuration(totalMinutes: number): string {
    const { hourUnit, minuteUnit } = answerTexts[language];
    const hours = `${Math.floor(totalMinutes / 60)} ${hourUnit}`;
    const minutes = `${totalMinutes % 60} ${minuteUnit}`;
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  return {
    formatUserText,
    formatAmounts,
    formatDateTime,
    formatDuration,
    formatDate: (date: string) => dateFormat.format(new Date(date)),
    formatDateRange: ({ startDate, endDate }: DateRange) =>
      dateFormat.formatRange(new Date(startDate), new Date(endDate)),
  };
}

import type { Language } from '@traklin/domain/account/session';

import { englishAnswerTexts } from './english';
import { hebrewAnswerTexts } from './hebrew';

export type AnswerTexts = typeof englishAnswerTexts;

export const answerTexts: Record<Language, AnswerTexts> = {
  en: englishAnswerTexts,
  he: hebrewAnswerTexts,
};

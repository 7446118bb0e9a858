import type { Language } from '@traklin/domain/account/session';
import type { AssistantAnswer } from '@traklin/domain/assistant/records';
import type { Role } from '@traklin/domain/core/roles';

import { answerTexts } from '../texts/answer-texts';
import { englishHelpTexts } from './english';
import { hebrewHelpTexts } from './hebrew';
import { HELP_TOPICS, SCREEN_PATHS, type HelpTopic } from './topics';

interface HelpRequest {
  topic: HelpTopic;
  language: Language;
  /** True when the question asks for records that no report covers, such as unread messages. */
  isRecordLookup: boolean;
}

export function answerHelp(request: HelpRequest, role: Role): AssistantAnswer {
  const { topic, language, isRecordLookup } = request;
  const texts = answerTexts[language];
  const helpTexts = language === 'he' ? hebrewHelpTexts : englishHelpTexts;
  const access = HELP_TOPICS[topic];
  const isClient = role === 'client';
  const screenName = isClient ? access.client : access.staff;
  if (!screenName && !access.isPublic) return { answer: helpTexts.staffOnly, sources: [] };
  if (access.isAdminOnly && role !== 'admin') return { answer: helpTexts.adminOnly, sources: [] };

  const article = (isClient && helpTexts.clientArticles[topic]) || helpTexts.articles[topic];
  const answer = isRecordLookup ? `${texts.unsupportedLookup}\n${article}` : article;
  if (!screenName) return { answer, sources: [] };
  const title = texts.formatScreenLink(helpTexts.screenNames[screenName]);
  return { answer, sources: [{ title, path: SCREEN_PATHS[screenName] }] };
}

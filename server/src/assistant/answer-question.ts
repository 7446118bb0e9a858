import type { AssistantAnswer } from '@traklin/domain/assistant/records';
import { isStaff } from '@traklin/domain/core/roles';

import { answerQuery } from './answer-query';
import { loadCachedEntities } from './entity-cache';
import { createAnswerFormats } from './formats';
import { answerHelp } from './help/answer-help';
import { loadItemEntities, type AskerScope } from './load-entities';
import { interpretQuestion } from './matching/interpret-question';
import type { Entity } from './matching/mentions';
import { answerTexts } from './texts/answer-texts';

const MAX_QUOTED_NAME_COUNT = 5;

async function interpretWithItems(scope: AskerScope, question: string, entities: Entity[]) {
  const options = { isClient: !isStaff(scope.actor) };
  const interpretation = interpretQuestion(question, entities, options);
  if (interpretation.kind !== 'unresolved') return interpretation;
  const itemEntities = await loadItemEntities(scope, interpretation.words);
  return interpretQuestion(question, [...entities, ...itemEntities], options);
}

/** Answers from the records that `scope.actor` may see, and from the help text. Writes nothing. */
export async function answerQuestion(
  scope: AskerScope,
  question: string,
  now: string,
): Promise<AssistantAnswer> {
  const { projects, users, entities } = await loadCachedEntities(scope);
  const interpretation = await interpretWithItems(scope, question, entities);
  const { language } = interpretation;
  const texts = answerTexts[language];
  const formats = createAnswerFormats(language, scope.actor.timeZone);

  switch (interpretation.kind) {
    case 'query': {
      const { query } = interpretation;
      return answerQuery({ scope, query, now, language, projects, users, texts, formats });
    }
    case 'help':
      return answerHelp(interpretation, scope.actor.role);
    case 'unresolved': {
      const words = interpretation.words.slice(0, MAX_QUOTED_NAME_COUNT).join(' ');
      const answer = interpretation.hasSubject
        ? texts.formatUnresolved(formats.formatUserText(words))
        : texts.unknown;
      return { answer, sources: [] };
    }
    case 'ambiguous': {
      const names = [...new Set(interpretation.entities.map((entity) => entity.name))].sort();
      const nameList = new Intl.ListFormat(language, { type: 'disjunction' }).format(
        names.slice(0, MAX_QUOTED_NAME_COUNT).map(formats.formatUserText),
      );
      return { answer: texts.formatAmbiguous(nameList), sources: [] };
    }
    default:
      return { answer: texts[interpretation.kind], sources: [] };
  }
}

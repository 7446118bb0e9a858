import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { toErrorReply } from '../http/error-reply';
import { getBrowserLanguage, sendPage } from './layout';
import { pageTexts } from './texts';

export function createPageErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const language = getBrowserLanguage(request);
    const { failureTitle: title, failureIntro: intro } = pageTexts[language];
    sendPage(response.status(toErrorReply(error, logger).status), { language, title, intro });
  };
}

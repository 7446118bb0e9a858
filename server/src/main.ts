import { createTransport } from 'nodemailer';

import { createLogger, describeError } from './logger';
import {
  buildSettings,
  loadEnvironment,
  parseEnvironment,
  serverEnvironmentSchema,
} from './settings';
import { startServer } from './start-server';

const SMTP_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, loadEnvironment());
  const settings = buildSettings(environment);
  const logger = createLogger(environment.LOG_LEVEL);
  // Node would print the error whole, with the parameters of a failed query.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });
  const mailer = createTransport({
    url: environment.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  const server = await startServer(settings, { logger, mailer });
  logger.info(`Traklin listens on ${server.url}`);
  if (!settings.turn) {
    logger.warn('TURN_URLS is not set: video calls between different networks will not connect');
  }

  const signal = await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info(`Stopping on ${signal}`);
  await server.stop();
}

try {
  await runServer();
  // Retry timers inside libraries would otherwise keep the stopped process alive.
  process.exit(0);
} catch (error) {
  console.error(`The Traklin server failed. ${describeError(error)}`);
  process.exit(1);
}

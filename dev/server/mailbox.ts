import type { ServerAdapters } from '@traklin/server/services';
import escapeHtml from 'escape-html';
import { Router } from 'express';

/** The fields of a nodemailer message that the server sets. */
interface Mail {
  to: { name: string; address: string };
  subject: string;
  html: string;
  icalEvent?: { content: string };
}

const MAX_MAIL_COUNT = 100;

const PAGE_HEAD = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>Development mailbox</title>
<style>
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; font: 16px/1.5 system-ui }
  details { padding: 12px 0; border-top: 1px solid #ddd }
  summary { cursor: pointer }
  iframe { width: 100%; height: 560px; margin-top: 12px; border: 0 }
</style>
<h1>Development mailbox</h1><p>Mail since the server started, newest first. None of it was sent.</p>`;

function renderMail({ to, subject, html, icalEvent }: Mail, index: number): string {
  const calendarLink = icalEvent
    ? `<a download="call.ics" href="data:text/calendar,${encodeURIComponent(icalEvent.content)}">call.ics</a>`
    : '';
  return `<details ${index === 0 ? 'open' : ''}>
    <summary><b><bdi>${escapeHtml(subject)}</bdi></b> to ${escapeHtml(to.address)}</summary>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>${calendarLink}
  </details>`;
}

/** Keeps outgoing mail in memory and shows it at /dev/mailbox. */
export function createMailbox(): { mailer: ServerAdapters['mailer']; router: Router } {
  let mails: Mail[] = [];

  return {
    mailer: {
      async sendMail(mail) {
        mails = [mail as Mail, ...mails].slice(0, MAX_MAIL_COUNT);
      },
    },
    router: Router().get('/dev/mailbox', (_request, response) => {
      response.send(PAGE_HEAD + mails.map(renderMail).join(''));
    }),
  };
}

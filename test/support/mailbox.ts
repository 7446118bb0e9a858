import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './wait-until';

/** Starts a real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) =>
      callback(mailbox.isAvailable ? undefined : new Error('Unavailable')),
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        mailbox.mails.push({ ...mail, recipient: session.envelope.rcptTo[0].address });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const mailbox = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    /** While false, the server refuses every mail. */
    isAvailable: true,
    /** mailparser's result for each mail, with the envelope's address as `recipient`. */
    mails: [],
    listMails: (address: string) => mailbox.mails.filter((mail) => mail.recipient === address),
    /** Waits for a matching mail to `address`, and takes it out of `mails`. */
    async takeMail(address: string, isMatch = (_mail) => true) {
      const mail = await waitUntil(() => mailbox.listMails(address).find(isMatch));
      mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
      return mail;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return mailbox;
}

/** Returns the address of a mail's button. */
export function getMailLink(mail: { text: string }): URL {
  return new URL(mail.text.match(/^https?:\/\/\S+$/gm).at(-1));
}

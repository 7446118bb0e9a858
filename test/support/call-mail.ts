import { server } from './shared-server';

/** Takes the mail to `user` whose subject starts with `headline`. */
export function takeCallMail(user, headline) {
  return server.mailbox.takeMail(user.email, (mail) => mail.subject.startsWith(headline));
}

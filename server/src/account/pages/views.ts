import { MIN_PASSWORD_LENGTH } from '@traklin/domain/account/inputs';
import type { Language } from '@traklin/domain/account/session';

import type { Recipient } from '../../mail/recipients';
import { renderAppLinks } from '../../pages/app-links';
import { html } from '../../pages/html';
import type { Page } from '../../pages/layout';
import type { Settings } from '../../settings';
import type { LinkPurpose } from '../password-links';
import { passwordPageTexts } from './texts';

interface PasswordFormValues {
  recipient: Recipient;
  purpose: LinkPurpose;
  studioName: string;
  token: string;
  hasError: boolean;
}

function renderError(message: string) {
  return html`<p id="field-note" class="error" role="alert">${message}</p>`;
}

export function buildPasswordFormPage({
  recipient,
  purpose,
  studioName,
  token,
  hasError,
}: PasswordFormValues): Page {
  const texts = passwordPageTexts[recipient.language];
  const isInvitation = purpose === 'invitation';
  const fieldNote = hasError
    ? renderError(texts.passwordError)
    : html`<p id="field-note" class="hint">${texts.passwordHint}</p>`;
  return {
    language: recipient.language,
    title: isInvitation ? texts.invitationTitle(studioName) : texts.resetTitle,
    intro: isInvitation ? texts.invitationIntro : texts.resetIntro,
    content: html`<form method="post" action="password">
        <input type="hidden" name="token" value="${token}" />
        <input id="time-zone" type="hidden" name="timeZone" />
        <label for="email">${texts.email}</label>
        <input
          id="email"
          type="email"
          dir="ltr"
          autocomplete="username"
          value="${recipient.email}"
          readonly
        />
        <label for="password">${texts.password}</label>
        <input
          id="password"
          name="password"
          type="password"
          dir="ltr"
          autocomplete="new-password"
          autocapitalize="none"
          spellcheck="false"
          minlength="${MIN_PASSWORD_LENGTH}"
          aria-describedby="field-note"
          aria-invalid="${String(hasError)}"
          required
        />
        ${fieldNote}
        <label class="checkbox"
          ><input id="show-password" type="checkbox" />${texts.showPassword}</label
        >
        <button class="button">${texts.save}</button>
      </form>
      <script src="static/password-form.js" type="module"></script>`,
  };
}

export function buildPasswordSavedPage({ email, language }: Recipient, settings: Settings): Page {
  const texts = passwordPageTexts[language];
  return {
    language,
    title: texts.savedTitle,
    intro: texts.savedIntro(email),
    content: renderAppLinks(`sign-in?email=${encodeURIComponent(email)}`, language, settings),
  };
}

export function buildExpiredLinkPage(language: Language, token: string): Page {
  const texts = passwordPageTexts[language];
  return {
    language,
    title: texts.expiredTitle,
    intro: texts.expiredIntro,
    content: html`<form method="post" action="password-link">
      <input type="hidden" name="token" value="${token}" />
      <button class="button">${texts.sendLink}</button>
    </form>`,
  };
}

export function buildInvalidLinkPage(
  language: Language,
  typedEmail = '',
  errorKey?: 'emailError' | 'rateLimitError',
): Page {
  const texts = passwordPageTexts[language];
  return {
    language,
    title: texts.invalidTitle,
    intro: texts.invalidIntro,
    content: html`<form method="post" action="password-link">
      <label for="email">${texts.email}</label>
      <input
        id="email"
        name="email"
        type="email"
        dir="ltr"
        autocomplete="email"
        value="${typedEmail}"
        required
      />
      ${errorKey && renderError(texts[errorKey])}
      <button class="button">${texts.sendLink}</button>
      <a class="button secondary" href="open">${texts.signIn}</a>
    </form>`,
  };
}

export function buildLinkSentPage(language: Language): Page {
  const texts = passwordPageTexts[language];
  return { language, title: texts.sentTitle, intro: texts.sentIntro };
}

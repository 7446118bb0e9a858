import type { Language } from '@traklin/domain/account/session';

/** One mail, in its reader's language. Every string is plain text, which the layout escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown as a table below the paragraphs. */
  details?: { label: string; value: string }[];
  /** The button. `path` is a route in the app. */
  action?: { label: string; path: string } | { label: string; url: string };
  footnote?: string;
  icalEvent?: { method: string; filename?: string; content: string };
}

export interface Mail {
  to: { name: string; address: string };
  language: Language;
  studioName: string;
  content: MailContent;
}

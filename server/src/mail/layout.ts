import { getDirection } from '../formats';
import { html, type Html } from '../pages/html';
import type { Mail, MailContent } from './content';

const SANS_SERIF = 'font-family:Assistant,Helvetica,Arial,sans-serif';
const SERIF = "font-family:'Frank Ruhl Libre',Georgia,serif;font-weight:500";

// Mail programs drop style sheets, so every element carries its own style.
const STYLES = {
  page: `padding:32px 16px;background:#F4F2ED;color:#22272A;${SANS_SERIF};font-size:16px;line-height:1.5`,
  column: 'max-width:520px;margin:0 auto;overflow-wrap:anywhere',
  studio: `margin:0 0 16px;color:#2F5D62;${SERIF};font-size:20px;text-align:center`,
  card: 'padding:28px 24px;border:1px solid #DFDCD3;border-radius:16px;background:#FFFEFB',
  heading: `margin:0;${SERIF};font-size:26px;line-height:1.25`,
  paragraph: 'margin:12px 0 0',
  details: 'margin-top:20px',
  detail: 'padding:10px 0;border-top:1px solid #DFDCD3;font-size:16px',
  label: 'color:#5F6668;font-size:15px',
  button:
    'display:inline-block;margin-top:24px;padding:13px 24px;border-radius:14px;background:#2F5D62;color:#FFFFFF;font-weight:600;text-decoration:none',
  footnote: 'margin:24px 0 0;color:#5F6668;font-size:14px',
  signature: `margin:20px 0 0;color:#5F6668;${SERIF};text-align:center`,
  mark: 'display:inline-block;width:6px;height:11px;border:3px solid #2F5D62;border-bottom:0;border-radius:8px 8px 0 0',
};

function renderLines(text: string): Html[] {
  return text.split('\n').map((line, index) => (index === 0 ? html`${line}` : html`<br />${line}`));
}

function renderDetails(details: MailContent['details'] = []): Html | undefined {
  if (details.length === 0) return undefined;
  const rows = details.map(
    ({ label, value }) =>
      html`<div style="${STYLES.detail}">
        <span dir="auto" style="${STYLES.label}">${label}</span><br />
        <span dir="auto">${renderLines(value)}</span>
      </div>`,
  );
  return html`<div style="${STYLES.details}">${rows}</div>`;
}

export function renderMailHtml(
  { language, studioName, content }: Mail,
  actionUrl: string | undefined,
): string {
  const { subject, heading, details, action, footnote } = content;
  const paragraphs = content.paragraphs.map(
    (text) => html`<p style="${STYLES.paragraph}">${renderLines(text)}</p>`,
  );
  const button =
    action && html`<a href="${actionUrl}" style="${STYLES.button}">${action.label}</a>`;
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;background:#F4F2ED">
        <div dir="${getDirection(language)}" style="${STYLES.page}">
          <div style="${STYLES.column}">
            <p dir="auto" style="${STYLES.studio}">${studioName}</p>
            <div style="${STYLES.card}">
              <h1 style="${STYLES.heading}">${heading}</h1>
              ${paragraphs} ${renderDetails(details)} ${button}
              ${footnote && html`<p style="${STYLES.footnote}">${footnote}</p>`}
            </div>
            <p dir="ltr" style="${STYLES.signature}">
              <span style="${STYLES.mark}"></span> Traklin
            </p>
          </div>
        </div>
      </body>
    </html>`;
  return document.markup;
}

export function renderMailText(
  { studioName, content }: Mail,
  actionUrl: string | undefined,
): string {
  const { heading, paragraphs, details = [], action, footnote } = content;
  const blocks = [
    heading,
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${actionUrl}`,
    footnote,
    `${studioName} · Traklin`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

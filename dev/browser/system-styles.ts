const STYLES = `
/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its layout. The navigators' web versions remove it, and a list
 * that then measures its rows as 0 px high mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.system-ui {
  color-scheme: light dark;
  box-sizing: border-box;
  padding: 20px;
  border: 1px solid #8884;
  border-radius: 16px;
  background: Canvas;
  color: CanvasText;
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-ui h2 {
  margin: 0 0 12px;
  font-size: 17px;
}

.system-ui form {
  display: grid;
  gap: 8px;
}

.system-ui button,
.system-ui input[type='text'] {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #8886;
  border-radius: 10px;
  font: inherit;
}

dialog.system-ui {
  width: 320px;
}

dialog.system-ui::backdrop {
  background: #0007;
}

aside.system-ui {
  position: fixed;
  top: 72px;
  right: 16px;
  display: grid;
  gap: 12px;
  width: 200px;
  padding: 12px;
}

@media (max-width: 1199px) {
  aside.system-ui {
    display: none;
  }
}
`;

export function mountSystemStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(STYLES);
  document.adoptedStyleSheets.push(styleSheet);
}

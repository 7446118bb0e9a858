@font-face {
  font-family: Assistant;
  font-weight: 400;
  font-display: swap;
  src: url('assistant-400.ttf');
}
@font-face {
  font-family: Assistant;
  font-weight: 600;
  font-display: swap;
  src: url('assistant-600.ttf');
}
@font-face {
  font-family: 'Frank Ruhl Libre';
  font-weight: 500;
  font-display: swap;
  src: url('frank-ruhl-libre-500.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f4f2ed;
  --surface: #fffefb;
  --text: #22272a;
  --muted: #5f6668;
  --border: #dfdcd3;
  --input-border: #858b8b;
  --accent: #2f5d62;
  --accent-surface: #dfeae8;
  --on-accent: #ffffff;
  --error: #a8362a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131718;
    --surface: #1c2223;
    --text: #eef0ec;
    --muted: #a5afae;
    --border: #2e3738;
    --input-border: #6d7878;
    --accent: #8cc0c0;
    --accent-surface: #243637;
    --on-accent: #0e2022;
    --error: #f2a196;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 28rem;
  margin-inline: auto;
  padding: min(10vh, 72px) 20px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.45 Assistant,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1 {
  font:
    500 1.75rem/1.2 'Frank Ruhl Libre',
    serif;
}

header {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-bottom: 28px;
}

.mark {
  width: 48px;
  height: 48px;
  background: var(--accent);
  mask: url('mark.svg') center / contain no-repeat;
}

main {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 4px 16px rgb(0 0 0 / 4%);
}

p {
  margin-top: 8px;
  color: var(--muted);
}

.hint,
.error {
  margin-top: 4px;
  font-size: 0.9375rem;
}

.error {
  color: var(--error);
}

label {
  display: block;
  margin-block: 16px 4px;
  font-size: 0.9375rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 50px;
  padding-inline: 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

input[readonly] {
  border-color: var(--border);
  background: var(--background);
  color: var(--muted);
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-block: 4px -8px;
  font-size: inherit;
  font-weight: 400;
}

.checkbox input {
  width: 20px;
  min-height: 20px;
  accent-color: var(--accent);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 50px;
  margin-top: 20px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  margin-top: 12px;
  background: var(--accent-surface);
  color: var(--accent);
}

footer {
  margin-top: 24px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  text-align: center;
}

.stores {
  display: flex;
  gap: 12px;
}

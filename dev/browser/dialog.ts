export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/**
 * Shows a modal outside the app's React tree, as a phone shows its system UI. Resolves with the
 * label of the pressed button, or with an empty string after Escape.
 */
export function showSystemDialog(
  title: string,
  content: (Node | string)[],
  buttonLabels: string[],
): Promise<string> {
  const buttons = buttonLabels.map((label) => createElement('button', { value: label }, label));
  const dialog = createElement(
    'dialog',
    { className: 'system-ui', ariaLabel: title, dir: 'ltr' },
    createElement('h2', {}, title),
    ...content.map((child) => createElement('p', { dir: 'auto' }, child)),
    createElement('form', { method: 'dialog' }, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

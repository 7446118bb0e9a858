import { createElement } from './dialog';
import { isScreenLockSetUp, setScreenLockSetUp } from './screen-lock';
import { receiveSharedText } from './sharing';

/** Adds controls, shown beside the app in a wide window, for what happens outside a phone app. */
export function mountDevicePanel(deviceName: string): void {
  const linkInput = createElement('input', {
    type: 'text',
    required: true,
    ariaLabel: 'Shared URL',
    placeholder: 'https://',
  });
  const shareForm = createElement(
    'form',
    {},
    linkInput,
    createElement('button', {}, 'Share a link'),
  );
  shareForm.onsubmit = (event) => {
    event.preventDefault();
    receiveSharedText(linkInput.value);
    shareForm.reset();
  };

  const lockCheckbox = createElement('input', { type: 'checkbox', checked: isScreenLockSetUp() });
  lockCheckbox.onchange = () => setScreenLockSetUp(lockCheckbox.checked);

  document.body.append(
    createElement(
      'aside',
      { className: 'system-ui', dir: 'ltr' },
      createElement('strong', {}, `Device: ${deviceName}`),
      shareForm,
      createElement('label', {}, lockCheckbox, ' Screen lock set up'),
    ),
  );
}

import { expect, test } from '../support/browser/fixtures';
import { AWAITING, createLoftProject } from '../support/loft-project';

test('a suggested question is answered with a link to its record', async ({
  studio,
  openDevice,
}) => {
  const { createItem } = await createLoftProject(studio);
  const itemId = await createItem(AWAITING);
  for (let index = 0; index < 8; index++) {
    await studio.client.call('askAssistant', { question: 'How do I pay an invoice?' });
  }
  const { page, t, pressButton } = await openDevice(studio.client, { language: 'he' });

  await pressButton(t('portal.assistant'));
  await pressButton(t('assistant.suggestions.clientDecisions'));
  await expect(page.getByRole('log').getByText('פריטים שממתינים להחלטה: 1')).toBeInViewport();
  await page
    .getByRole('log')
    .getByRole('button', { name: /Pendant/ })
    .click();

  await expect(page).toHaveURL(new RegExp(`/items/${itemId}`));
});

test('a question typed offline is kept until it can be sent', async ({ studio, openDevice }) => {
  const { page, t, openRoute, pressButton, setOffline } = await openDevice(studio.member);
  const questionField = page.getByLabel(t('assistant.questionLabel'));
  await openRoute('/assistant');

  await setOffline(true);
  await questionField.fill('any late ordres?');
  await pressButton(t('common.send'));
  await expect(page.getByText(t('errors.requires_connection'))).toBeVisible();
  await expect(questionField).toHaveValue('any late ordres?');

  await setOffline(false);
  await questionField.press('Enter');
  await expect(page.getByRole('log').getByText('No orders are late.')).toBeVisible();
});

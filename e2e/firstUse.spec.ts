import { getTitle } from '../test/fixtures/content';
import { expect, test } from './fixtures';

test('an action added from a scenario survives a reload and a language switch', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: getTitle('scenario-renting-a-home') }).click();
  await page.getByText(getTitle('rental-deposit-terms'), { exact: true }).click();
  await page.getByRole('button', { name: 'Add to my list' }).click();
  await page.getByRole('button', { name: 'Set reminder' }).click();
  await page.getByRole('button', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Edit action' }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await page.getByRole('button', { name: '返回' }).click();

  await expect(page.getByRole('button', { name: '明天 09:00' })).toContainText(
    getTitle('rental-deposit-terms', 'zh-Hant'),
  );
});

test('a due reminder appears and opens its editor', async ({ page }) => {
  await page.clock.install();
  await page.goto('/?sample');
  await page.getByRole('heading', { name: 'Next steps' }).waitFor();

  await page.clock.fastForward('03:00:00');
  await page.getByRole('button', { name: 'It’s time for this step' }).click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'Ask the agent for the certificate first',
  );
});

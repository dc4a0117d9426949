import { expect, test } from './fixtures';

test('an item reopens at the offset where it was left', async ({ page }) => {
  const body = page.getByTestId('reading-body');
  const getOffset = () => body.evaluate(element => element.scrollTop);
  await page.goto('/?language=zh-Hans&link=app://item/calculate-severance-pay');
  await body.hover();
  await page.evaluate(() => document.fonts.ready);
  await page.mouse.wheel(0, 300);
  await expect.poll(getOffset).toBe(300);

  await page.getByRole('button', { name: '返回' }).click();
  await page.getByRole('button', { name: '继续阅读' }).click();

  await expect.poll(getOffset).toBeCloseTo(300, -1);
});

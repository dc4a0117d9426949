import { expect, test } from './fixtures';

const DRAG_ACTIVATION_MS = 600;

test.use({ hasTouch: true });

async function dragElement(page, locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, progress) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });

  await sendTouch('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 20; step++) {
    await sendTouch('touchMove', step / 20);
  }
  await page.waitForTimeout(holdMs);
  await sendTouch('touchEnd', 1);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await page.getByRole('tab', { name: 'My list' }).click();
});

test('swiping an action reveals Delete, which removes it', async ({ page }) => {
  await dragElement(page, page.getByRole('button', { name: 'Yesterday' }), { deltaX: -140 });

  await page.getByText('Delete', { exact: true }).first().click();

  await expect(page.getByRole('button', { name: 'To do, 2' })).toBeVisible();
});

test('dragging a group changes the order of the favorites', async ({ page }) => {
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await page.getByRole('button', { name: 'Manage groups' }).click();
  // The list ignores touches until it has measured its rows and positioned them absolutely.
  const handle = page.locator('[style*="position: absolute"] [data-testid=drag-handle]').first();

  await dragElement(page, handle, {
    deltaY: 110,
    holdMs: DRAG_ACTIVATION_MS,
  });
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading')).toHaveText(['My list', 'Default', 'Parents', 'Moving']);
});

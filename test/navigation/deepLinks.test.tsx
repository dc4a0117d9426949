import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { getTitle } from '../fixtures/content';
import { buildAction, ITEM_ID } from '../fixtures/records';
import { enterText, launchApp, pressButton, renderApp, runAndFlush } from '../support/renderApp';
import { createSeededServices } from '../support/seededServices';

const actionEntries = [buildAction({ note: 'Call the buyer' })];

test.each([ITEM_ID, 'scenario-renting-a-home', 'article-life-of-a-lease', 'term-aed'])(
  'a link to %s opens it in the running app',
  async contentId => {
    const { links } = await launchApp();

    await runAndFlush(() => links.emitUrl(`app://item/${contentId}`));

    expect(screen.getByRole('heading', { name: getTitle(contentId) })).toBeVisible();
  },
);

test('the launcher shortcut opens the emergency list', async () => {
  await launchApp({ url: 'app://emergency' });

  expect(screen.getByRole('heading', { name: 'Emergencies' })).toBeVisible();
});

test.each(['app://item/unknown', 'app://action/unknown', 'app://other'])(
  '%s opens Home',
  async url => {
    const { links } = await launchApp();
    await pressButton('Settings');

    await runAndFlush(() => links.emitUrl(url));

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  },
);

test('Back from a link that launched the app leads to Home', async () => {
  await launchApp({ url: `app://item/${ITEM_ID}` });

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a link closes an open dialog', async () => {
  const { links } = await launchApp({ url: 'app://action/action-1', actionEntries });
  await pressButton('Delete');

  await runAndFlush(() => links.emitUrl('app://emergency'));

  expect(screen.queryByText('Delete this action?')).toBeNull();
});

test('a link waits for onboarding', async () => {
  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue(`app://item/${ITEM_ID}`);
  await renderApp(services);

  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: getTitle(ITEM_ID) })).toBeVisible();
});

test('a link asks before it discards an unsaved note', async () => {
  const { links } = await launchApp({ url: 'app://action/action-1', actionEntries });
  await enterText('Note', 'Unsaved');

  await runAndFlush(() => links.emitUrl(`app://item/${ITEM_ID}`));

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a notification pressed before a cold start opens its editor', async () => {
  const services = await createSeededServices({ actionEntries });
  services.reminders.pressNotification('action-1');

  await renderApp(services);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call the buyer');
});

test('a notification pressed in the background opens its editor', async () => {
  const { device, reminders } = await launchApp({ actionEntries });
  await runAndFlush(() => device.emitLifecycleEvent('background'));

  await runAndFlush(() => reminders.pressNotification('action-1'));
  await runAndFlush(() => device.emitLifecycleEvent('foreground'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call the buyer');
});

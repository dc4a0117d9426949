import { act, screen } from '@testing-library/react-native';
import { getTitle } from '../fixtures/content';
import { buildAction, TOMORROW, YESTERDAY } from '../fixtures/records';
import { launchApp, pressButton, renderApp, runAndFlush } from '../support/renderApp';
import { createSeededServices, readStoredRecords } from '../support/seededServices';

const HOUR_MS = 3_600_000;

test('Home lists the next three due actions in due order', async () => {
  await launchApp({
    actionEntries: [
      buildAction({ id: 'a', contentId: 'rental-deposit-terms' }),
      buildAction({ id: 'b', contentId: 'pay-rent-to-landlord', status: 'doing' }),
      buildAction({ id: 'c', contentId: 'annual-flu-vaccine', reminderAt: TOMORROW }),
      buildAction({ id: 'd', contentId: 'replace-gas-hoses', reminderAt: YESTERDAY }),
    ],
  });

  expect(
    screen.getAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel),
  ).toEqual(
    ['replace-gas-hoses', 'annual-flu-vaccine', 'pay-rent-to-landlord'].map(
      id => `Done: ${getTitle(id)}`,
    ),
  );
});

test('a first step is added in one tap', async () => {
  const services = await launchApp();

  await pressButton(`Add to list: ${getTitle('limit-app-permissions')}`);

  expect((await readStoredRecords(services)).actionEntries).toMatchObject([
    { contentId: 'limit-app-permissions', status: 'todo' },
  ]);
});

test('adding one first step leaves the other two on offer', async () => {
  await launchApp();

  await pressButton(`Add to list: ${getTitle('limit-app-permissions')}`);

  expect(screen.getAllByLabelText(/^Add to list/)).toHaveLength(2);
});

test('an app left in the background shows the new day on foreground', async () => {
  const { clock, device } = await launchApp();
  clock.advanceTime(24 * HOUR_MS);

  await runAndFlush(() => device.emitLifecycleEvent('foreground'));

  expect(screen.getByText('Sat 9 Jan')).toBeVisible();
});

test('an open app changes day at local midnight', async () => {
  const { clock } = await launchApp();
  clock.advanceTime(14 * HOUR_MS);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Sat 9 Jan')).toBeVisible();
});

test('Retry shows the actions whose read had failed', async () => {
  const services = await createSeededServices({
    actionEntries: [buildAction({ note: 'Call the buyer' })],
  });
  services.storage.unreadableKeys.add('v1:actionIds');
  await renderApp(services);
  services.storage.unreadableKeys.clear();

  await pressButton('Retry');

  expect(screen.getByText('Call the buyer')).toBeVisible();
});

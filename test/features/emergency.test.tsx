import { act, screen } from '@testing-library/react-native';
import { getTitle, library, matchTitle } from '../fixtures/content';
import { launchApp, pressButton } from '../support/renderApp';

const STROKE_URL = 'app://item/scenario-stroke';
const CPR_URL = 'app://item/scenario-cardiac-arrest';
const CHOKING_URL = 'app://item/scenario-adult-choking';

test('the third tap from Home opens the dialer, also offline', async () => {
  const { links, network } = await launchApp();
  network.isOffline.mockResolvedValue(true);

  await pressButton('Emergency');
  await pressButton(library.entriesById.get('scenario-stroke').shortTitle);
  await pressButton('Call 120, Ambulance, Mainland China');

  expect(links.openUrl.mock.calls).toEqual([['tel:120']]);
});

test('a device that cannot call shows the number in large type', async () => {
  const { links } = await launchApp({ url: STROKE_URL });
  links.openUrl.mockRejectedValue(new Error('No dialer'));

  await pressButton(/^Call 120,/);

  expect(screen.getByText('120')).toHaveStyle({ fontSize: 56 });
});

test('an ordinary scenario with phone numbers has the call button', async () => {
  const { links } = await launchApp({ url: 'app://item/scenario-abuse-at-home' });

  await pressButton(/^Call 110,/);

  expect(links.openUrl.mock.calls).toEqual([['tel:110']]);
});

test('choking leads to CPR', async () => {
  await launchApp({ url: CHOKING_URL });

  await pressButton(matchTitle('scenario-cardiac-arrest'));

  expect(screen.getByRole('heading', { name: getTitle('scenario-cardiac-arrest') })).toBeVisible();
});

describe('the screen', () => {
  test('stays awake after going back from one emergency to another', async () => {
    const { device } = await launchApp({ url: CHOKING_URL });
    await pressButton(matchTitle('scenario-cardiac-arrest'));

    await pressButton('Back');

    expect(device.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('can sleep again after leaving the emergency', async () => {
    const { device } = await launchApp({ url: STROKE_URL });

    await pressButton('Back');

    expect(device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('the pacer', () => {
  async function startPacer() {
    const services = await launchApp({ url: CPR_URL });
    services.clock.getCurrentTime = () => new Date();
    await pressButton('Start pacer');
    services.device.triggerHaptic.mockClear();
    return services;
  }

  test('vibrates 110 times a minute', async () => {
    const { device } = await startPacer();

    act(() => jest.advanceTimersByTime(10 * 60_000));

    expect(device.triggerHaptic).toHaveBeenCalledTimes(1100);
  });

  test.each(['Stop pacer', 'Back'])('stops on "%s"', async buttonName => {
    const { device } = await startPacer();

    await pressButton(buttonName);
    act(() => jest.advanceTimersByTime(5000));

    expect(device.triggerHaptic).not.toHaveBeenCalled();
  });
});

import { screen } from '@testing-library/react-native';
import { getDailyPick } from '@/domain/dailyPick';
import { createFakeServices } from '../fakes/createFakeServices';
import { library, matchTitle } from '../fixtures/content';
import { NOW } from '../fixtures/records';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

test('check 1: an offline first launch leads from the language picker to the English daily pick', async () => {
  const services = createFakeServices();
  services.network.isOffline.mockResolvedValue(true);
  services.device.getLanguageTags.mockReturnValue(['zh-Hans-CN']);
  await renderApp(services);

  await pressControl('radio', 'English');
  await pressButton('Continue');

  const dailyPick = getDailyPick(library, new Date(NOW));
  expect(screen.getByRole('button', { name: /Tip of the day/ })).toHaveTextContent(
    matchTitle(dailyPick.id),
  );
});

test("the picker preselects the device's language", async () => {
  const services = createFakeServices();
  services.device.getLanguageTags.mockReturnValue(['zh-TW']);

  await renderApp(services);

  expect(screen.getByRole('radio', { name: '繁體中文' })).toBeChecked();
});

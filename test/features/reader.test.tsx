import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getTitle, library, matchTitle } from '../fixtures/content';
import { ITEM_ID, YESTERDAY } from '../fixtures/records';
import { layOutReadingBody, scrollReadingBody } from '../support/appActions';
import { launchApp, pressButton, pressControl, runAndFlush } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

const ITEM_URL = `app://item/${ITEM_ID}`;

describe('an advice item', () => {
  test.each([
    ['en', 'Mainland China · updated 2 Jan 2027'],
    ['zh-Hans', '适用于中国大陆 · 2027年1月2日更新'],
    ['zh-Hant', '適用於中國大陸 · 2027年1月2日更新'],
  ])('shows its region and date in %s', async (language, expectedNotice) => {
    await launchApp({ url: ITEM_URL, settings: { language } });

    expect(screen.getByText(expectedNotice)).toBeVisible();
  });

  test('ends with the disclaimer', async () => {
    await launchApp({ url: ITEM_URL });

    expect(screen.getByText(/^General information\. Not diagnosis/)).toBeVisible();
  });

  test('explains its evidence level', async () => {
    await launchApp({ url: ITEM_URL });

    await pressButton(/^Evidence/);

    expect(screen.getByText('A law in force, or randomised trials')).toBeVisible();
  });

  test('leads to the next item of its chapter', async () => {
    const [firstId, secondId] = library.chaptersById.get('chapter-renting').itemIds;
    await launchApp({ url: `app://item/${firstId}` });

    await pressButton(/^Next/);

    expect(screen.getByRole('heading', { name: getTitle(secondId) })).toBeVisible();
  });

  test('links to the emergency that uses it', async () => {
    await launchApp({ url: 'app://item/gas-leak-first-steps' });

    await pressButton('Smell of gas');

    expect(screen.getByRole('heading', { name: getTitle('scenario-gas-leak') })).toBeVisible();
  });

  test('opens the definition of a glossary term in its text', async () => {
    await launchApp({ url: 'app://item/cpr-and-aed' });

    await pressControl('link', 'AED');

    expect(screen.getByText(library.entriesById.get('term-aed').definition)).toBeVisible();
  });

  test('has a read badge in its chapter once it is marked read', async () => {
    await launchApp({ url: ITEM_URL });
    await pressButton('Mark read');
    await pressButton('Back');

    await pressButton('Housing and transport');
    await pressButton('Renting');

    expect(screen.getByRole('button', { name: matchTitle(ITEM_ID) })).toHaveTextContent(/Read/);
    expect(screen.getByText('1 of 10 read')).toBeVisible();
  });
});

describe('a source link', () => {
  test('opens after the disclaimer is confirmed', async () => {
    const { links } = await launchApp({ url: ITEM_URL });

    await pressControl('link', /Civil Code/);
    await pressButton('Open in browser');

    expect(links.openUrl.mock.calls).toEqual([
      ['https://www.spp.gov.cn/spp/fl/202006/t20200602_463888.shtml'],
    ]);
  });

  test('stays closed when the disclaimer is cancelled', async () => {
    const { links } = await launchApp({ url: ITEM_URL });

    await pressControl('link', /Civil Code/);
    await pressButton('Cancel');

    expect(links.openUrl).not.toHaveBeenCalled();
  });

  test('says that it needs a connection when offline', async () => {
    const { network } = await launchApp({ url: ITEM_URL });
    network.isOffline.mockResolvedValue(true);

    await pressControl('link', /Civil Code/);

    expect(screen.getByText('Needs an internet connection')).toBeOnTheScreen();
  });
});

describe('the reading position', () => {
  const readingPositions = [{ contentId: ITEM_ID, offsetRatio: 0.4, savedAt: YESTERDAY }];

  test('is saved when the app goes to the background', async () => {
    const services = await launchApp({ url: ITEM_URL });
    layOutReadingBody(1000);
    scrollReadingBody(250, 1000);

    await runAndFlush(() => services.device.emitLifecycleEvent('background'));

    expect((await readStoredRecords(services)).readingPositions).toMatchObject([
      { offsetRatio: 0.25 },
    ]);
  });

  test('is not reset by a visit that ends before layout', async () => {
    const services = await launchApp({ url: ITEM_URL, readingPositions });
    scrollReadingBody(0, 1000);

    await pressButton('Back');

    expect((await readStoredRecords(services)).readingPositions).toEqual(readingPositions);
  });

  test('keeps its ratio when shrinking text moves the offset first', async () => {
    await launchApp({ url: ITEM_URL, readingPositions });
    layOutReadingBody(1000);

    scrollReadingBody(300, 300);
    layOutReadingBody(300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 120, animated: false });
  });

  test('keeps its ratio when the text becomes taller', async () => {
    await launchApp({ url: ITEM_URL, readingPositions });
    layOutReadingBody(1000);

    layOutReadingBody(2000);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 800, animated: false });
  });
});

import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { loadContent } from '@/content/loadContent';
import { createCardBlocks } from '@/domain/share/cardBlocks';
import { getTranslator } from '@/i18n/translator';
import { expect, test } from './fixtures';

/** No margin on a card is this tall, so more identical pixel rows mean that text was not drawn. */
const MAX_BLANK_HEIGHT = 160;
const EXPORT_TIMEOUT_MS = 240_000;

test.describe.configure({ timeout: 300_000 });

function findLongestId(language, collectionName) {
  const library = loadContent(language);
  const getTextLength = entry =>
    createCardBlocks(library, entry, null)
      .flatMap(block => [block.header?.title, block.text])
      .join('').length;
  const lengths = library[collectionName].map(getTextLength);
  return library[collectionName][lengths.indexOf(Math.max(...lengths))].id;
}

async function openComposer(page, contentId, { language = 'en', ...parameters } = {}) {
  const t = getTranslator(language);
  const query = new URLSearchParams({ language, link: `app://item/${contentId}`, ...parameters });
  const composer = {
    page,
    previews: page.getByTestId('preview-viewport').getByRole('img'),
    paginationSwitch: page.getByRole('switch', { name: t('share.paginate') }),
    saveButton: page.getByRole('button', { name: t('share.save') }),
    shareButton: page.getByRole('button', { name: t('common.share'), exact: true }),
  };
  await page.goto(`/?${query}`);
  // A phone has its fonts before the first layout; a browser loads each on first use.
  await page.evaluate('Promise.all([...document.fonts].map(font => font.load()))');
  await composer.shareButton.click();
  await composer.previews.first().waitFor();
  return composer;
}

/** Presses `button` and decodes the file that is downloaded for each preview. */
async function exportImages({ page, previews }, button) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  const previewCount = await previews.count();
  await button.click();
  await expect.poll(() => downloads.length, { timeout: EXPORT_TIMEOUT_MS }).toBe(previewCount);
  const paths = await Promise.all(downloads.map(download => download.path()));
  return paths.map(path => PNG.sync.read(readFileSync(path)));
}

/** Returns the summed heights of the body and the footer of each previewed page. */
function measureContentHeights({ previews }) {
  return previews
    .getByTestId('card-page')
    .evaluateAll(views =>
      views.map(view => view.firstChild.offsetHeight + view.lastChild.offsetHeight),
    );
}

function getMaxBlankHeight({ data, width, height }) {
  const getRow = y => data.subarray(y * width * 4, (y + 1) * width * 4);
  let blankHeight = 0;
  let maxBlankHeight = 0;
  for (let y = 1; y < height; y++) {
    blankHeight = getRow(y).equals(getRow(y - 1)) ? blankHeight + 1 : 0;
    maxBlankHeight = Math.max(maxBlankHeight, blankHeight);
  }
  return maxBlankHeight;
}

/** Saves the images, checks each against its preview and `maxHeight`, and returns their count. */
async function verifySavedImages(composer, maxHeight) {
  const images = await exportImages(composer, composer.saveButton);
  expect(images.map(image => image.height)).toEqual(await measureContentHeights(composer));
  for (const image of images) {
    expect(image.width).toBe(1080);
    expect(image.height).toBeLessThanOrEqual(maxHeight);
    expect(getMaxBlankHeight(image)).toBeLessThan(MAX_BLANK_HEIGHT);
  }
  return images.length;
}

async function verifySavedPages(composer) {
  await composer.previews.nth(1).waitFor();
  const pageCount = await verifySavedImages(composer, 1920);
  await expect(composer.previews.getByText(/^\d+\/\d+$/)).toHaveText(
    Array.from({ length: pageCount }, (_, index) => `${index + 1}/${pageCount}`),
  );
  return pageCount;
}

for (const language of ['zh-Hans', 'en']) {
  for (const [collectionName, fontStep] of [
    ['items', 2],
    ['items', 5],
    ['scenarios', 2],
    ['articles', 2],
  ]) {
    test(`the longest of the ${language} ${collectionName} saves as one image or as pages at font step ${fontStep}`, async ({
      page,
    }) => {
      const composer = await openComposer(page, findLongestId(language, collectionName), {
        language,
        fontStep,
      });
      expect(await verifySavedImages(composer, 8000)).toBe(1);

      await composer.paginationSwitch.click();

      expect(await verifySavedPages(composer)).toBeGreaterThanOrEqual(3);
    });
  }

  for (const collectionName of ['scenarios', 'articles']) {
    test(`the longest of the ${language} ${collectionName} is paginated with a note at font step 5`, async ({
      page,
    }) => {
      const composer = await openComposer(page, findLongestId(language, collectionName), {
        language,
        fontStep: 5,
      });

      const totalCount = await verifySavedPages(composer);

      expect(totalCount).toBeGreaterThanOrEqual(5);
      await expect(
        page.getByText(getTranslator(language)('share.paginationForced', { totalCount })),
      ).toBeVisible();
    });
  }
}

for (const language of ['zh-Hans', 'zh-Hant', 'en']) {
  test(`every ${language} article fits one image at the default font step`, async ({ page }) => {
    for (const { id } of loadContent(language).articles) {
      const { previews } = await openComposer(page, id, { language });

      await expect(previews, id).toHaveCount(1);
    }
  });
}

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the saved image is 1,080 px wide', async ({ page }) => {
      const composer = await openComposer(page, 'scenario-stroke');

      const [image] = await exportImages(composer, composer.saveButton);

      expect(image.width).toBe(1080);
      expect(getMaxBlankHeight(image)).toBeLessThan(MAX_BLANK_HEIGHT);
    });
  });
}

test('the saved image has the colours of the chosen scheme and appearance', async ({ page }) => {
  const composer = await openComposer(page, 'lease-survives-home-sale', { appearance: 'dark' });
  await page.getByRole('radio', { name: 'Paper' }).click();

  const [{ data, width }] = await exportImages(composer, composer.saveButton);

  const marginOffset = (1000 * width + 10) * 4;
  expect(data.toString('hex', marginOffset, marginOffset + 4)).toBe('221b14ff');
});

test('sharing produces the image after photo permission is denied', async ({ page }) => {
  const composer = await openComposer(page, 'lease-survives-home-sale', { deny: 'photos' });
  await composer.saveButton.click();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  expect(await exportImages(composer, composer.shareButton)).toHaveLength(1);
});

import { getTitle } from '../test/fixtures/content';
import { expect, test } from './fixtures';

const VIEWPORT = { width: 320, height: 568 };

test.use({ viewport: VIEWPORT });

for (const language of ['en', 'zh-Hans']) {
  for (const name of ['stroke', 'road-crash', 'suicidal-crisis']) {
    test(`the ${name} banner leaves half of a small phone for the steps in ${language} at font step 5`, async ({
      page,
    }) => {
      await page.goto(`/?language=${language}&fontStep=5&link=app://item/scenario-${name}`);

      const title = page.getByRole('heading', { name: getTitle(`scenario-${name}`, language) });

      expect((await title.boundingBox()).y).toBeLessThan(VIEWPORT.height / 2);
    });
  }
}

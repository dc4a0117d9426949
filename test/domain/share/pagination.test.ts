import fc from 'fast-check';
import { layOutCard } from '@/domain/share/pagination';

/** Leaves 1,120 px for blocks on the first page and 1,520 px on the others. */
const METRICS = {
  firstHeaderHeight: 500,
  runningHeaderHeight: 100,
  footerHeight: 300,
  getBlockHeight: block => block.height,
};

function buildBlock(height, type = 'paragraph') {
  return { type, text: 'Text', height };
}

function getBlockHeightsByPage(blocks) {
  return layOutCard(blocks, METRICS, true).pages.map(page =>
    page.blocks.map(block => block.height),
  );
}

test('long mode gives one image of up to 8,000 px', () => {
  const blocks = Array(6).fill(buildBlock(1200));

  expect(layOutCard(blocks, METRICS, false)).toEqual({
    pages: [{ blocks, height: 8000 }],
    isPaginationForced: false,
  });
});

test('a card of 8,001 px is paginated in long mode', () => {
  const layout = layOutCard([buildBlock(1), ...Array(6).fill(buildBlock(1200))], METRICS, false);

  expect(layout.isPaginationForced).toBe(true);
  expect(layout.pages).toHaveLength(7);
});

test('the height of a page includes its header and footer', () => {
  const { pages } = layOutCard([buildBlock(1120), buildBlock(1520), buildBlock(1)], METRICS, true);

  expect(pages.map(page => page.height)).toEqual([1920, 1920, 401]);
});

test('a short card stays one page', () => {
  expect(getBlockHeightsByPage([buildBlock(200), buildBlock(300)])).toEqual([[200, 300]]);
});

test.each(['heading', 'section'])('a %s moves to the page of the text below it', type => {
  expect(getBlockHeightsByPage([buildBlock(900), buildBlock(100, type), buildBlock(200)])).toEqual([
    [900],
    [100, 200],
  ]);
});

test('the sources are not left alone on the last page', () => {
  expect(
    getBlockHeightsByPage([buildBlock(700), buildBlock(400), buildBlock(200, 'sources')]),
  ).toEqual([[700], [400, 200]]);
});

test('the first page is a title page if the first block only fits a later one', () => {
  expect(getBlockHeightsByPage([buildBlock(1500)])).toEqual([[], [1500]]);
});

test('a page grows for a block that cannot be split, so that no line is clipped', () => {
  const { pages } = layOutCard([buildBlock(100), buildBlock(2000)], METRICS, true);

  expect(pages.map(page => page.height)).toEqual([900, 2400]);
});

describe('with 100 px for each word', () => {
  function getTextsByPage(texts) {
    const metrics = { ...METRICS, getBlockHeight: block => block.text.split(' ').length * 100 };
    const blocks = texts.map(text => ({ type: 'paragraph', text }));
    return layOutCard(blocks, metrics, true).pages.map(page =>
      page.blocks.map(block => block.text),
    );
  }

  test('a paragraph that fits a page moves there whole', () => {
    expect(getTextsByPage(['A b c d e f g h.', 'I j. K l m n.'])).toEqual([
      ['A b c d e f g h.'],
      ['I j. K l m n.'],
    ]);
  });

  test('a paragraph taller than a page splits between sentences', () => {
    expect(getTextsByPage(['A b c d e f. G h i j k l m n o p.'])).toEqual([
      ['A b c d e f.'],
      ['G h i j k l m n o p.'],
    ]);
  });
});

describe('for any card', () => {
  const sentenceArbitrary = fc
    .array(fc.constantFrom('rent', 'deposit', 'landlord'), {
      minLength: 1,
      maxLength: 90,
      size: 'max',
    })
    .map(words => `The ${words.join(' ')}.`);
  const sectionArbitrary = fc
    .tuple(fc.nat(2), fc.array(sentenceArbitrary, { minLength: 1, maxLength: 4 }))
    .map(([headingCount, sentences]) => [
      ...Array(headingCount).fill({ type: 'heading', text: 'Heading' }),
      { type: 'paragraph', text: sentences.join(' ') },
    ]);
  const blocksArbitrary = fc
    .array(sectionArbitrary, { minLength: 1 })
    .map(sections => [...sections.flat(), { type: 'sources', text: 'Sources' }]);
  const metricsArbitrary = fc.record({
    firstHeaderHeight: fc.integer({ min: 300, max: 1200 }),
    runningHeaderHeight: fc.integer({ min: 100, max: 300 }),
    footerHeight: fc.integer({ min: 300, max: 600 }),
    getBlockHeight: fc
      .integer({ min: 50, max: 110 })
      .map(lineHeight => block => 28 + Math.ceil(block.text.length / 35) * lineHeight),
  });

  function assertProperty(checkPages) {
    fc.assert(
      fc.property(blocksArbitrary, metricsArbitrary, (blocks, metrics) => {
        checkPages(layOutCard(blocks, metrics, true).pages, blocks, metrics);
      }),
      { seed: 1, numRuns: 300 },
    );
  }

  test('no page is taller than 1,920 px', () => {
    assertProperty(pages => expect(pages.filter(page => page.height > 1920)).toEqual([]));
  });

  test('each page is exactly as tall as its parts', () => {
    assertProperty((pages, _blocks, metrics) => {
      pages.forEach((page, index) => {
        const headerHeight = index === 0 ? metrics.firstHeaderHeight : metrics.runningHeaderHeight;
        const bodyHeight = page.blocks.reduce(
          (sum, block) => sum + metrics.getBlockHeight(block),
          0,
        );
        expect(page.height).toBe(headerHeight + bodyHeight + metrics.footerHeight);
      });
    });
  });

  test('the pages hold all the text once and in order', () => {
    const joinText = blocks => blocks.map(block => block.text).join(' ');

    assertProperty((pages, blocks) =>
      expect(joinText(pages.flatMap(page => page.blocks))).toBe(joinText(blocks)),
    );
  });

  test('no heading ends a page', () => {
    assertProperty(pages =>
      expect(pages.map(page => page.blocks.at(-1)?.type)).not.toContain('heading'),
    );
  });

  test('no page after the first is empty', () => {
    assertProperty(pages =>
      expect(pages.slice(1).map(page => page.blocks.length)).not.toContain(0),
    );
  });
});

import { parseMarkdown } from '@/domain/content/markdown';

test('headings and paragraphs become blocks', () => {
  expect(parseMarkdown('## Title\n\nText')).toEqual([
    { type: 'heading', spans: [{ text: 'Title' }] },
    { type: 'paragraph', spans: [{ text: 'Text' }] },
  ]);
});

test('each list item is a block with its marker', () => {
  expect(parseMarkdown('- a\n\n3. b\n4. c').map(block => block.marker)).toEqual(['•', '3.', '4.']);
});

test('a content link keeps its id', () => {
  expect(parseMarkdown('- 先[查产权](app://item/verify-owner)。')[0].spans).toEqual([
    { text: '先' },
    { text: '查产权', contentId: 'verify-owner' },
    { text: '。' },
  ]);
});

test('quotes and ampersands are not escaped', () => {
  expect(parseMarkdown('Don\'t wait at "A&E"')[0].spans).toEqual([
    { text: 'Don\'t wait at "A&E"' },
  ]);
});

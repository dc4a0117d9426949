import { parseDeepLink } from '@/domain/deepLinks';

test.each([
  ['app://item/cpr-and-aed', { type: 'item', id: 'cpr-and-aed' }],
  ['app://action/1a-2b/?source=widget', { type: 'action', id: '1a-2b' }],
  ['app://emergency', { type: 'emergency' }],
  ['app://item', null],
  ['app://item/a/b', null],
  ['https://item/cpr-and-aed', null],
])('%s parses to %j', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

/** @jest-environment node */
import { findSyntaxErrors } from './support/parseSource';
import { listFiles, listIosFiles, readElements, readPlist, readText } from './support/projectFiles';

test.each(listFiles('android/app/src', /\.kt$/))('%s parses as Kotlin', filePath => {
  expect(findSyntaxErrors('kotlin', readText(filePath))).toEqual([]);
});

test.each(listIosFiles(/\.swift$/))('%s parses as Swift', filePath => {
  expect(findSyntaxErrors('swift', readText(filePath))).toEqual([]);
});

test.each([
  ['kotlin', 'val total = sum(1, 2\n'],
  ['swift', 'let total = sum(1, 2\n'],
])('the %s parser reports an unclosed parenthesis', (language, source) => {
  expect(findSyntaxErrors(language, source)).toEqual([1]);
});

test.each([...listFiles('android/app/src', /\.xml$/), ...listIosFiles(/\.storyboard$/)])(
  '%s is well-formed XML',
  filePath => {
    expect(() => readElements(filePath, '*')).not.toThrow();
  },
);

test.each(listIosFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list without empty values',
  filePath => {
    expect(JSON.stringify(readPlist(filePath))).not.toContain('""');
  },
);

/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { createAndroidAssets } from '../../scripts/icons/androidAssets';
import { createIosAssets } from '../../scripts/icons/iosAssets';
import { CHECK_PATH, POCKET_PATH } from '../../scripts/icons/mark';
import { findCaptures, readText } from './support/projectFiles';

const assets = Object.entries({ ...createAndroidAssets(), ...createIosAssets() });
const textAssets = assets.filter(([, asset]) => typeof asset === 'string');
const imageAssets = assets.filter(([, asset]) => typeof asset !== 'string');

function readPng(filePath) {
  const { width, height, alpha } = PNG.sync.read(readFileSync(filePath));
  return { width, height, hasAlpha: alpha };
}

test.each(textAssets)('%s equals the output of icons:build', (filePath, expectedText) => {
  expect(readText(filePath)).toBe(expectedText);
});

test.each(imageAssets)('%s has its declared size', (filePath, { pixelSize }) => {
  expect(readPng(filePath)).toMatchObject({ width: pixelSize, height: pixelSize });
});

test('the App Store icon has no alpha channel', () => {
  expect(readPng('ios/Pocketwise/Images.xcassets/AppIcon.appiconset/light.png').hasAlpha).toBe(
    false,
  );
});

test('the icons use the paths of AppMark', () => {
  const source = readText('src/components/common/AppMark.tsx');

  expect(findCaptures(source, /\bd="(.+?)"/g)).toEqual([POCKET_PATH, CHECK_PATH]);
});

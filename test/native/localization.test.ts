/** @jest-environment node */
import { widgets } from '@/i18n/strings/widgets';
import { ANDROID_MAIN, readElements, readText } from './support/projectFiles';

function readAndroidStrings(directoryName) {
  const elements = readElements(`${ANDROID_MAIN}/res/${directoryName}/strings.xml`, 'string');
  return Object.fromEntries(
    elements.map(element => [
      element.getAttribute('name'),
      element.textContent.replaceAll("\\'", "'"),
    ]),
  );
}

/** Throws on a line that is not `"key" = "value";`. */
function readIosStrings(filePath) {
  const lines = readText(filePath).trim().split('\n');
  return Object.fromEntries(lines.map(line => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)));
}

describe.each([
  ['en', 'values', 'Pocketwise'],
  ['zh-Hans', 'values-b+zh+Hans', '锦囊'],
  ['zh-Hant', 'values-b+zh+Hant', '錦囊'],
])('in %s', (language, androidDirectoryName, appName) => {
  const androidStrings = readAndroidStrings(androidDirectoryName);
  const iosAppStrings = readIosStrings(`ios/Pocketwise/${language}.lproj/InfoPlist.strings`);
  const iosWidgetStrings = readIosStrings(
    `ios/PocketwiseWidgets/${language}.lproj/Localizable.strings`,
  );

  test('iOS has the app name, the photo usage descriptions and the shortcut label', () => {
    expect(iosAppStrings).toEqual({
      CFBundleDisplayName: appName,
      NSPhotoLibraryAddUsageDescription: expect.stringContaining(appName),
      NSPhotoLibraryUsageDescription: expect.stringContaining(appName),
      emergency_shortcut: expect.any(String),
    });
  });

  test('Android has the same strings as iOS', () => {
    expect(androidStrings).toEqual({
      app_name: appName,
      emergency_shortcut: iosAppStrings.emergency_shortcut,
      ...iosWidgetStrings,
    });
  });

  test.each([
    ['daily_pick', 'dailyPick'],
    ['next_step', 'nextStep'],
    ['recent_view', 'recentView'],
  ])(
    'the %s widget has gallery text and the same labels as the snapshot',
    (prefix, labelPrefix) => {
      expect(iosWidgetStrings).toMatchObject({
        [`${prefix}_title`]: widgets[language][`${labelPrefix}Title`],
        [`${prefix}_empty`]: widgets[language][`${labelPrefix}Empty`],
        [`${prefix}_description`]: expect.any(String),
        [`${prefix}_preview_title`]: expect.any(String),
        [`${prefix}_preview_subtitle`]: expect.any(String),
      });
    },
  );
});

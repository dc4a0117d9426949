/** @jest-environment node */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { FONT_FAMILIES } from '@/theme/typography';
import { version } from '../../package.json';
import {
  findCaptures,
  listFiles,
  readAttributes,
  readPlist,
  readText,
} from './support/projectFiles';

const projectText = readText('ios/Pocketwise.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];
const [appTarget, widgetTarget] = project.targets.map(id => objects[id]);
const appInfo = readPlist('ios/Pocketwise/Info.plist');
const pathsById = new Map(collectPaths(project.mainGroup, 'ios'));

/** Returns `[id, path]` for the group or file `id` and its descendants, except build products. */
function collectPaths(id, parentPath) {
  const { path: relativePath = '', children = [], sourceTree } = objects[id];
  const fullPath = path.join(parentPath, relativePath);
  return sourceTree === '<group>'
    ? [[id, fullPath], ...children.flatMap(childId => collectPaths(childId, fullPath))]
    : [];
}

function getPhase(target, isa) {
  return target.buildPhases.map(id => objects[id]).find(phase => phase.isa === isa);
}

function getPhasePaths(target, isa) {
  return getPhase(target, isa)
    .files.map(id => objects[id].fileRef)
    .flatMap(id => objects[id].children ?? id)
    .map(id => pathsById.get(id))
    .sort();
}

/** Returns the Debug and Release values of the build setting `name`. */
function getBuildSettings(owner, name) {
  return objects[owner.buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings[name],
  );
}

test('every object id in the project and its scheme resolves', () => {
  const schemePath = 'ios/Pocketwise.xcodeproj/xcshareddata/xcschemes/Pocketwise.xcscheme';
  const ids = findCaptures(projectText + readText(schemePath), /\b([0-9A-F]{24})\b/g);

  expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
});

test('every referenced file exists, except those that CocoaPods generates', () => {
  const filePaths = [...pathsById.values()].filter(filePath => !filePath.startsWith('ios/Pods'));

  expect(filePaths).toContain('ios/Pocketwise/AppDelegate.swift');
  expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

test('the widget target is a WidgetKit extension', () => {
  expect(widgetTarget.productType).toBe('com.apple.product-type.app-extension');
  expect(readPlist('ios/PocketwiseWidgets/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the app builds the extension and embeds it in its PlugIns directory', () => {
  const embedPhase = getPhase(appTarget, 'PBXCopyFilesBuildPhase');

  expect(appTarget.dependencies.map(id => objects[objects[id].target].name)).toEqual([
    'PocketwiseWidgets',
  ]);
  expect(embedPhase.files.map(id => objects[id].fileRef)).toEqual([widgetTarget.productReference]);
  expect(embedPhase.dstSubfolderSpec).toBe(13);
});

describe.each([
  ['Pocketwise', 'app.pocketwise', appTarget],
  ['PocketwiseWidgets', 'app.pocketwise.widgets', widgetTarget],
])('the %s target', (name, bundleId, target) => {
  test('has its bundle identifier', () => {
    expect(getBuildSettings(target, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([bundleId, bundleId]);
  });

  test('uses its own Info.plist', () => {
    expect(getBuildSettings(target, 'INFOPLIST_FILE')).toEqual([
      `${name}/Info.plist`,
      `${name}/Info.plist`,
    ]);
  });

  test('compiles all of its own and the shared sources', () => {
    expect(getPhasePaths(target, 'PBXSourcesBuildPhase')).toEqual([
      ...listFiles(`ios/${name}`, /\.(swift|mm)$/),
      ...listFiles('ios/Shared', /\.swift$/),
    ]);
  });

  test('bundles all of its resources', () => {
    expect(getPhasePaths(target, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(
        listFiles(`ios/${name}`, /\.(storyboard|strings|xcassets|xcprivacy)$/),
      ),
    );
  });

  test('has every image and colour that its code names', () => {
    const source = listFiles(`ios/${name}`, /\.swift$/)
      .map(readText)
      .join();
    const assetNames = findCaptures(source, /(?:Color|Image)\((?:named: |decorative: )?"(.+?)"/g);
    const catalogNames = listFiles(`ios/${name}`, /\.(color|image)set$/).map(
      filePath => path.parse(filePath).name,
    );

    expect(new Set(assetNames)).toEqual(new Set(catalogNames));
  });

  test('is entitled to the App Group of the snapshot file', () => {
    const groupIds = getBuildSettings(target, 'CODE_SIGN_ENTITLEMENTS').flatMap(
      filePath => readPlist(`ios/${filePath}`)['com.apple.security.application-groups'],
    );

    expect(groupIds).toEqual(['group.app.pocketwise', 'group.app.pocketwise']);
    expect(readText('ios/Shared/WidgetSnapshotFile.swift')).toContain('"group.app.pocketwise"');
  });
});

test('the marketing version equals the package version', () => {
  expect(getBuildSettings(project, 'MARKETING_VERSION')).toEqual([version, version]);
});

test('the app bundles and registers every font of the theme', () => {
  const fileNames = Object.values(FONT_FAMILIES)
    .flatMap(Object.values)
    .map(family => `${family}.ttf`);

  expect(new Set(appInfo.UIAppFonts)).toEqual(new Set([...fileNames, 'Ionicons.ttf']));
  expect(getPhasePaths(appTarget, 'PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(fileNames.map(fileName => `assets/fonts/${fileName}`)),
  );
});

test('the launch screen shows the mark on the background colour', () => {
  const storyboardPath = 'ios/Pocketwise/LaunchScreen.storyboard';

  expect(readAttributes(storyboardPath, 'imageView', 'image')).toEqual(['LaunchMark']);
  expect(readAttributes(storyboardPath, 'color', 'name')).toEqual(['theme-background']);
});

test('the app registers the deep link scheme', () => {
  expect(appInfo.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['app'] }]);
});

test('the quick action opens the emergency list', () => {
  expect(appInfo.UIApplicationShortcutItems).toMatchObject([
    { UIApplicationShortcutItemUserInfo: { url: 'app://emergency' } },
  ]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Pocketwise/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

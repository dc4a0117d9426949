/** @jest-environment node */
import path from 'node:path';
import { version } from '../../package.json';
import {
  ANDROID_MAIN,
  findCaptures,
  listFiles,
  readAttributes,
  readElements,
  readText,
} from './support/projectFiles';

const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const SHORTCUTS = `${ANDROID_MAIN}/res/xml/shortcuts.xml`;
const kotlinSources = listFiles(ANDROID_MAIN, /\.kt$/).map(readText);

/** Returns the `type/name` of every resource that exists in all configurations. */
function getDefinedResources() {
  const fileResources = listFiles(
    `${ANDROID_MAIN}/res`,
    /\/(drawable|layout|mipmap-mdpi|xml)\//,
  ).map(filePath => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir).split('-')[0]}/${name}`;
  });
  const valueResources = listFiles(`${ANDROID_MAIN}/res/values`, /\.xml$/)
    .flatMap(filePath => readElements(filePath, '*'))
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  return [...fileResources, ...valueResources];
}

function getPermissions(manifestPath, { isRemoved }) {
  return readElements(manifestPath, 'uses-permission')
    .filter(element => (element.getAttribute('tools:node') === 'remove') === isRemoved)
    .map(element => element.getAttribute('android:name').replace('android.permission.', ''));
}

test.each([
  ['XML', /\.xml$/, /[">]@(\w+\/\w+)/g],
  ['Kotlin', /\.kt$/, /(?<!android\.)\bR\.((?!id\.)\w+\.\w+)/g],
])('every resource reference in %s resolves', (_language, filePattern, referencePattern) => {
  const references = listFiles(ANDROID_MAIN, filePattern)
    .flatMap(filePath => findCaptures(readText(filePath), referencePattern))
    .map(reference => reference.replace('.', '/'));
  const resources = getDefinedResources();

  expect(references).toContain('layout/widget_daily_pick');
  expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
});

test('the notification icon that the reminder adapter names exists', () => {
  const [iconName] = findCaptures(
    readText('src/services/native/reminders.ts'),
    /smallIcon: '(\w+)'/g,
  );

  expect(getDefinedResources()).toContain(`drawable/${iconName}`);
});

test.each([
  ...['application', 'activity', 'receiver']
    .flatMap(tagName => readAttributes(MANIFEST, tagName, 'android:name'))
    .map(relativeName => `app.pocketwise${relativeName}`),
  ...readAttributes(SHORTCUTS, 'intent', 'android:targetClass'),
])('the component %s is a Kotlin class', className => {
  const classNames = kotlinSources.flatMap(source => {
    const [packageName] = findCaptures(source, /^package (\S+)/g);
    return findCaptures(source, /^class (\w+)/gm).map(name => `${packageName}.${name}`);
  });

  expect(classNames).toContain(className);
});

describe.each(['daily_pick', 'next_step', 'recent_view'])('the %s widget', name => {
  const layoutPath = `${ANDROID_MAIN}/res/layout/widget_${name}.xml`;

  test('is declared in the manifest', () => {
    expect(readAttributes(MANIFEST, 'meta-data', 'android:resource')).toContain(
      `@xml/widget_${name}`,
    );
  });

  test('has every view id that the provider sets', () => {
    const providerIds = findCaptures(kotlinSources.join(), /R\.id\.(\w+)/g);
    const layoutIds = readAttributes(layoutPath, '*', 'android:id').map(id => id.split('/')[1]);

    expect(new Set(layoutIds)).toEqual(new Set(providerIds));
  });

  test('uses only views that RemoteViews supports', () => {
    const tagNames = readElements(layoutPath, '*').map(element => element.tagName);

    expect(['FrameLayout', 'ImageView', 'LinearLayout', 'TextView']).toEqual(
      expect.arrayContaining(tagNames),
    );
  });
});

test('the manifest requests only the permissions in use', () => {
  expect(getPermissions(MANIFEST, { isRemoved: false })).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
  ]);
});

test('both storage permissions end at Android 9', () => {
  const maxSdkVersions = readElements(MANIFEST, 'uses-permission')
    .filter(element => element.getAttribute('android:name').endsWith('_EXTERNAL_STORAGE'))
    .map(element => element.getAttribute('android:maxSdkVersion'));

  expect(maxSdkVersions).toEqual(['28', '28']);
});

test('the release manifest removes the INTERNET permission', () => {
  expect(
    getPermissions('android/app/src/release/AndroidManifest.xml', { isRemoved: true }),
  ).toEqual(['INTERNET']);
});

test('cloud backup is off', () => {
  expect(readAttributes(MANIFEST, 'application', 'android:allowBackup')).toEqual(['false']);
});

test('the main activity accepts the three kinds of deep link', () => {
  expect(readAttributes(MANIFEST, 'data', 'android:scheme')).toEqual(['app']);
  expect(readAttributes(MANIFEST, 'data', 'android:host')).toEqual(['item', 'action', 'emergency']);
});

test('the launcher shortcut opens the emergency list', () => {
  expect(readAttributes(SHORTCUTS, 'intent', 'android:data')).toEqual(['app://emergency']);
});

test('the version name equals the package version', () => {
  expect(findCaptures(readText('android/app/build.gradle'), /versionName "(.+)"/g)).toEqual([
    version,
  ]);
});

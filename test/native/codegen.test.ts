/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { ANDROID_MAIN, findCaptures, listFiles, readText } from './support/projectFiles';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pocketwise-codegen-'));
const kotlinModule = readText(
  `${ANDROID_MAIN}/java/app/pocketwise/widgets/WidgetSnapshotModule.kt`,
);
const objectiveCModule = readText('ios/Pocketwise/WidgetSnapshotModule.mm');

function readGeneratedFile(pattern) {
  return readText(listFiles(outputDirectory, pattern)[0]);
}

beforeAll(() => {
  execFileSync('npx', ['react-native', 'codegen', '--outputPath', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the Kotlin module overrides every method of the generated class', () => {
  const spec = readGeneratedFile(/NativeWidgetSnapshotSpec\.java$/);

  expect(findCaptures(spec, /abstract void (\w+)/g)).toEqual(['writeSnapshot', 'clearSnapshot']);
  expect(findCaptures(kotlinModule, /override fun (\w+)/g)).toEqual([
    'writeSnapshot',
    'clearSnapshot',
  ]);
});

test('the Kotlin module imports the generated class from the package that Gradle uses', () => {
  expect(kotlinModule).toContain(
    `import ${codegenConfig.android.javaPackageName}.NativeWidgetSnapshotSpec`,
  );
});

test('the Objective-C++ module implements every method of the generated protocol', () => {
  const header = readGeneratedFile(/PocketwiseSpecs\/PocketwiseSpecs\.h$/);
  const signatures = findCaptures(header, /(- \(void\)[^;]+reject);/g);

  expect(signatures).toHaveLength(2);
  expect(findCaptures(objectiveCModule, /(- \(void\)[^{]+)\n\{/g)).toEqual(signatures);
});

test('iOS maps the module name to the Objective-C++ class', () => {
  expect(readGeneratedFile(/RCTModuleProviders\.mm$/)).toContain(
    '@"WidgetSnapshot": @"WidgetSnapshotModule"',
  );
  expect(objectiveCModule).toContain('@implementation WidgetSnapshotModule');
});

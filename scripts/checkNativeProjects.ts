// Checks what `expo prebuild` and `expo export --source-maps` wrote in the current directory.
// .ci/check-native runs all three.
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

interface AutolinkedModule {
  packageName: string;
  modules?: { class: string }[];
  appDelegateSubscribers?: string[];
  projects?: { modules: { classifier: string }[] }[];
}

function resolveAutolinking(platform: 'apple' | 'android'): Map<string, AutolinkedModule> {
  const commandArguments = ['expo-modules-autolinking', 'resolve', '--json', '-p', platform];
  const output = execFileSync('npx', commandArguments, { encoding: 'utf8' });
  const modules: AutolinkedModule[] = JSON.parse(output).modules;
  return new Map(modules.map((module) => [module.packageName, module]));
}

function assertFileExists(filePath: string): void {
  assert.ok(existsSync(filePath), `Expected ${filePath} to exist`);
}

function getXcodeTarget(name: string): PBXNativeTarget {
  const project = XcodeProject.open('ios/Ambleline.xcodeproj/project.pbxproj');
  const target = project.rootObject.props.targets.find((target) => target.props.name === name);
  assert.ok(PBXNativeTarget.is(target), `Expected an Xcode target named ${name}`);
  return target;
}

function readBundleSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

const moduleNames = readdirSync('modules').filter((name) => !name.startsWith('.'));
const appleModules = resolveAutolinking('apple');
const androidModules = resolveAutolinking('android');

for (const moduleName of moduleNames) {
  test(`autolinks ${moduleName} on iOS`, () => {
    const { modules = [], appDelegateSubscribers = [] } = appleModules.get(moduleName) ?? {};
    assert.equal(modules.length, 1);
    for (const className of [...modules.map((module) => module.class), ...appDelegateSubscribers]) {
      assertFileExists(`modules/${moduleName}/ios/${className}.swift`);
    }
  });

  test(`autolinks ${moduleName} on Android`, () => {
    const modules = androidModules.get(moduleName)?.projects?.[0]?.modules ?? [];
    assert.equal(modules.length, 1);
    for (const { classifier } of modules) {
      const classPath = classifier.replaceAll('.', '/');
      assertFileExists(`modules/${moduleName}/android/src/main/java/${classPath}.kt`);
    }
  });
}

test('embeds the watchOS app in the iOS app', () => {
  const watchTarget = getXcodeTarget('AmblelineWatch');
  const embedPhase = getXcodeTarget('Ambleline').getCopyBuildPhaseForTarget(watchTarget);
  const embeddedPaths = embedPhase.props.files.map((file) => file.props.fileRef?.props.path);
  assert.deepEqual(embeddedPaths, ['AmblelineWatch.app']);
});

test('names the iOS app as the companion of the watchOS app', () => {
  const phoneSettings = getXcodeTarget('Ambleline').getDefaultConfiguration().props.buildSettings;
  const watchSettings =
    getXcodeTarget('AmblelineWatch').getDefaultConfiguration().props.buildSettings;
  assert.equal(
    watchSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier,
    phoneSettings.PRODUCT_BUNDLE_IDENTIFIER,
  );
});

test('writes the images of the watchOS app', () => {
  assertFileExists('watch/apple/Assets.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
  assertFileExists('watch/apple/Assets.xcassets/logo.imageset/2x.png');
});

test('includes the Wear OS app in the Gradle build', () => {
  const settings = readFileSync('android/settings.gradle', 'utf8');
  const [, projectDirectory] = /project\(':wear'\)\.projectDir = .*'(.+)'/.exec(settings) ?? [];
  assert.ok(projectDirectory, 'Expected settings.gradle to set the projectDir of :wear');
  assertFileExists(path.join('android', projectDirectory, 'build.gradle'));
});

for (const section of ['cloud-backup', 'device-transfer']) {
  test(`excludes the data directory from Android ${section}`, () => {
    const xml = readFileSync('android/app/src/main/res/xml/data_extraction_rules.xml');
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
    const exclusions: { domain: string; path: string }[] =
      parser.parse(xml)['data-extraction-rules'][section].exclude;
    assert.equal(exclusions.find(({ domain }) => domain === 'file')?.path, '.');
  });
}

for (const platform of ['ios', 'android']) {
  test(`bundles each local module for ${platform}`, () => {
    const sources = readBundleSources(platform);
    const missingNames = moduleNames.filter(
      (moduleName) => !sources.includes(`/modules/${moduleName}/index.ts`),
    );
    assert.deepEqual(missingNames, []);
  });

  test(`bundles nothing from dev/ or test/ for ${platform}`, () => {
    const projectSources = readBundleSources(platform).filter(
      (source) => !source.includes('/node_modules/'),
    );
    const forbiddenSources = projectSources.filter((source) =>
      /^\/(dev|test)\/|\/__tests__\//.test(source),
    );
    assert.deepEqual(forbiddenSources, []);
  });
}

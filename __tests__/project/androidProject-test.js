import { readdirSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import appConfig from '../../app.json';
import { listMissingFiles, readProjectFile, resolveProjectPath } from '../../mocks/projectFiles.js';
import packageJson from '../../package.json';
import { colors } from '../../src/assets/colors.js';

const SOURCE_DIRECTORY = 'android/app/src';
const KOTLIN_DIRECTORY = 'main/java/com/yardkey/app';

const readSource = path => readProjectFile(`${SOURCE_DIRECTORY}/${path}`);
const parseXml = path =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(
    readSource(path),
  );

const sourcePaths = readdirSync(resolveProjectPath(SOURCE_DIRECTORY), { recursive: true });
const xmlPaths = sourcePaths.filter(path => path.endsWith('.xml'));
const { manifest } = parseXml('main/AndroidManifest.xml');

const findPermission = name =>
  manifest['uses-permission'].find(permission => permission.name === `android.permission.${name}`);

/** Returns the references, such as "@color/primary", that the file at `path` defines. */
const listDefinedResources = path => {
  const [, directoryType, fileName] = /res\/([a-z]+)[\w-]*\/(\w+)\./.exec(path) ?? [];
  if (directoryType !== 'values') {
    return directoryType ? [`@${directoryType}/${fileName}`] : [];
  }
  const definitions = readSource(path).matchAll(/<(color|string|style) name="(.+?)"/g);
  return [...definitions].map(([, type, name]) => `@${type}/${name}`);
};

test.each(xmlPaths)('%s is well-formed XML', path => {
  expect(XMLValidator.validate(readSource(path))).toBe(true);
});

test('defines every resource that its XML references', () => {
  const definedResources = sourcePaths.flatMap(listDefinedResources);
  const references = xmlPaths
    .map(readSource)
    .join()
    .match(/@[a-z]+\/[\w.]+/g);

  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

test('defines the small icon that notifications use', () => {
  const [, icon] = /smallIcon: '(\w+)'/.exec(readProjectFile('src/native/localNotifications.js'));

  expect(sourcePaths.flatMap(listDefinedResources)).toContain(`@drawable/${icon}`);
});

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'POST_NOTIFICATIONS',
  'VIBRATE',
])('declares %s for every Android version', name => {
  expect(findPermission(name)).toEqual({ name: `android.permission.${name}` });
});

test('scans without the location permission from Android 12', () => {
  expect(findPermission('BLUETOOTH_SCAN').usesPermissionFlags).toBe('neverForLocation');
});

test('excludes app data from backups', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test("uses the app's colors", () => {
  const { resources } = parseXml('main/res/values/colors.xml');

  expect(colors).toMatchObject(
    Object.fromEntries(resources.color.map(color => [color.name, color['#text']])),
  );
});

test('starts the component that the entry registers', () => {
  expect(readSource(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

test('debug builds load an entry that exists', () => {
  const [, entry] = /jsMainModulePath = "(.+)"/.exec(
    readSource(`${KOTLIN_DIRECTORY}/MainApplication.kt`),
  );

  expect(listMissingFiles([`${entry}.js`])).toEqual([]);
});

test('has the version of package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName = "${packageJson.version}"`,
  );
});

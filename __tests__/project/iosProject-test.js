import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import appConfig from '../../app.json';
import { listMissingFiles, readProjectFile, resolveProjectPath } from '../../mocks/projectFiles.js';
import packageJson from '../../package.json';

const PROJECT_PATH = 'ios/Yardkey.xcodeproj/project.pbxproj';
const ASSET_DIRECTORY = 'ios/Yardkey/Images.xcassets';

const { objects } = xcode.project(resolveProjectPath(PROJECT_PATH)).parseSync().hash.project;
const infoPlist = plist.parse(readProjectFile('ios/Yardkey/Info.plist'));
const appDelegate = readProjectFile('ios/Yardkey/AppDelegate.swift');

// The parser stores each object's comment beside it as a string.
const listObjects = type => Object.values(objects[type]).filter(value => value.isa);

const collectBuildSetting = name =>
  new Set(
    listObjects('XCBuildConfiguration')
      .flatMap(({ buildSettings }) => buildSettings[name] ?? [])
      .map(String),
  );

describe('project.pbxproj', () => {
  const scriptPaths = listObjects('PBXShellScriptBuildPhase').flatMap(
    ({ shellScript }) => shellScript.match(/scripts\/[\w-]+\.sh/g) ?? [],
  );

  test('defines every object id that it references', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const referencedIds = readProjectFile(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);

    expect(referencedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  test('references only app files that exist', () => {
    const paths = readProjectFile(PROJECT_PATH).match(/(?<== )Yardkey\/[\w.]+/g);

    expect(listMissingFiles(paths.map(path => `ios/${path}`))).toEqual([]);
  });

  test('compiles the app delegate and the crash reporter', () => {
    const [{ files }] = listObjects('PBXSourcesBuildPhase');
    const paths = files.map(
      ({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
    );

    expect(paths).toEqual(
      expect.arrayContaining(['Yardkey/AppDelegate.swift', 'Yardkey/YKCrashReporter.m']),
    );
  });

  test.each(scriptPaths)('can execute %s', scriptPath => {
    const path = resolveProjectPath(`ios/${scriptPath}`);

    expect(() => accessSync(path, constants.X_OK)).not.toThrow();
    expect(spawnSync('bash', ['-n', path]).status).toBe(0);
  });

  test("has the Podfile's deployment target", () => {
    const [, expected] = /deployment_target = '(.+)'/.exec(readProjectFile('ios/Podfile'));

    expect(collectBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(new Set([expected]));
  });

  test('has the version of package.json', () => {
    expect(collectBuildSetting('MARKETING_VERSION')).toEqual(new Set([packageJson.version]));
  });
});

describe('Info.plist', () => {
  test.each([
    'BluetoothAlways',
    'BluetoothPeripheral',
    'Camera',
    'FaceID',
    'LocationWhenInUse',
    'PhotoLibrary',
  ])('has a usage description for %s', resource => {
    expect(infoPlist[`NS${resource}UsageDescription`]).toMatch(/^Yardkey .+\.$/);
  });

  test('names a scene delegate that Expo defines', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const source = readProjectFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');

    expect(source).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  });

  test('lists the font that the icon package ships', () => {
    const [font] = infoPlist.UIAppFonts;
    const fontPath = `node_modules/@react-native-vector-icons/material-design-icons/fonts/${font}`;

    expect(listMissingFiles([fontPath])).toEqual([]);
  });

  test('makes no transport security exception for release builds', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });
});

test('the privacy manifest declares no tracking', () => {
  expect(plist.parse(readProjectFile('ios/Yardkey/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(
    false,
  );
});

test('the app delegate starts the component that the entry registers', () => {
  expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${appConfig.name}"`);
});

test('debug builds load an entry that exists', () => {
  const [, entry] = /forBundleRoot: "(.+)"/.exec(appDelegate);

  expect(listMissingFiles([`${entry}.js`])).toEqual([]);
});

test.each([
  'ios/Yardkey/LaunchScreen.storyboard',
  'ios/Yardkey.xcodeproj/xcshareddata/xcschemes/Yardkey.xcscheme',
])('%s is well-formed XML', path => {
  expect(XMLValidator.validate(readProjectFile(path))).toBe(true);
});

test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('%s has its image files', name => {
  const directory = `${ASSET_DIRECTORY}/${name}`;
  const { images } = JSON.parse(readProjectFile(`${directory}/Contents.json`));

  expect(listMissingFiles(images.map(({ filename }) => `${directory}/${filename}`))).toEqual([]);
});

test('the app icon is 1024 px without an alpha channel', async () => {
  const iconPath = resolveProjectPath(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

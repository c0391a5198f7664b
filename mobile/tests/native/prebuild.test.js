import { PBXCopyFilesBuildPhase } from '@bacons/xcode';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  listAndroidPermissions,
  prebuildProject,
  readMobileFile,
  readXcodeTargets,
  runAutolinking,
} from './native-project';

const PREBUILD_TIMEOUT_MS = 180_000;
const WATCH_TARGET_NAMES = ['TroFareWatch', 'TroFareComplications'];

let projectDirectory;
let androidPermissions;
let targets;

beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'trofare-prebuild-'));
  prebuildProject(projectDirectory);
  androidPermissions = await listAndroidPermissions(projectDirectory);
  targets = readXcodeTargets(projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  fs.rmSync(projectDirectory, { recursive: true });
});

function readInfoPlist() {
  return targets.TroFare.getDefaultConfiguration().getInfoPlist();
}

function listEmbeddedProducts(target) {
  const { files } = target.getBuildPhase(PBXCopyFilesBuildPhase).props;
  return files.map((file) => file.props.fileRef.props.path);
}

describe('Android project', () => {
  it('declares only the permissions that the app uses', () => {
    expect(androidPermissions).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to Android 9 and earlier', () => {
    const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

    expect(fs.readFileSync(manifestPath, 'utf8')).toContain(
      'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"',
    );
  });
});

describe('iOS project', () => {
  it('has only the expected purpose strings', () => {
    const purposeEntries = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposeEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('take a photo for a post'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('stations near you'),
      NSMotionUsageDescription: expect.stringContaining('does not read your motion'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('the photo that you choose'),
    });
  });

  it('has only the background modes that refresh alerts', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  it('forbids cleartext HTTP to the internet', () => {
    expect(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('links the WatchLink module', () => {
    const { modules } = runAutolinking(projectDirectory, 'resolve', 'apple');

    expect(modules.flatMap(({ swiftModuleNames }) => swiftModuleNames)).toContain('WatchLink');
  });
});

describe('watch targets', () => {
  it('embeds the watch app in the iPhone app', () => {
    expect(listEmbeddedProducts(targets.TroFare)).toEqual(['TroFareWatch.app']);
  });

  it('embeds the complications in the watch app', () => {
    expect(listEmbeddedProducts(targets.TroFareWatch)).toEqual(['TroFareComplications.appex']);
  });

  it.each([
    ['TroFareWatch', 'TroFare', 'watch'],
    ['TroFareComplications', 'TroFareWatch', 'widget'],
  ])('nests the bundle identifier of %s under that of %s', (name, parentName, suffix) => {
    const identifier = targets[name].getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER');
    const parentIdentifier = targets[parentName].getDefaultBuildSetting(
      'PRODUCT_BUNDLE_IDENTIFIER',
    );

    expect(identifier).toBe(`${parentIdentifier}.${suffix}`);
  });

  it.each(WATCH_TARGET_NAMES)('adds the shared sources to %s', (name) => {
    const groups = targets[name].props.fileSystemSynchronizedGroups;

    expect(groups.map((group) => group.props.path)).toContain('_shared');
  });

  it.each(WATCH_TARGET_NAMES)('entitles %s to the app group that PayloadStore opens', (name) => {
    const [, suiteName] = readMobileFile('targets/_shared/PayloadStore.swift').match(
      /suiteName: "(.+)"/,
    );

    expect(targets[name].getDefaultConfiguration().getEntitlements()).toEqual({
      'com.apple.security.application-groups': [suiteName],
    });
  });
});

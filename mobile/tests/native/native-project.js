import { XcodeProject } from '@bacons/xcode';
import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'base.config.js',
  'modules',
  'package.json',
  'plugins',
  'targets',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

export function readMobileFile(relativePath) {
  return fs.readFileSync(path.join(MOBILE_DIRECTORY, relativePath), 'utf8');
}

function runExpoBinary(binaryName, args, projectDirectory) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    cwd: projectDirectory,
    env: { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', API_URL: 'https://api.example.com' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the app into the empty `projectDirectory` and generates both native projects there. */
export function prebuildProject(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(MOBILE_DIRECTORY, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpoBinary('cli', ['prebuild', '--no-install'], projectDirectory);
}

export function runAutolinking(projectDirectory, command, platform) {
  return JSON.parse(
    runExpoBinary('autolinking', [command, '--platform', platform, '--json'], projectDirectory),
  );
}

/** Returns the Xcode project's targets by name. */
export function readXcodeTargets(projectDirectory) {
  const project = XcodeProject.open(
    path.join(projectDirectory, 'ios/TroFare.xcodeproj/project.pbxproj'),
  );
  return Object.fromEntries(
    project.rootObject.props.targets.map((target) => [target.props.name, target]),
  );
}

function listAndroidLibraryDirectories(projectDirectory) {
  const { modules } = runAutolinking(projectDirectory, 'resolve', 'android');
  const { dependencies } = runAutolinking(projectDirectory, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/**
 * Returns the sorted permissions that the app's manifest and the autolinked libraries' manifests
 * declare, less those that the app removes. Maven dependencies are not included.
 */
export async function listAndroidPermissions(projectDirectory) {
  const manifests = await Promise.all(
    [path.join(projectDirectory, 'android/app'), ...listAndroidLibraryDirectories(projectDirectory)]
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter((manifestPath) => fs.existsSync(manifestPath))
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const permissions = new Set(elements.map((element) => element.$['android:name']));
  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

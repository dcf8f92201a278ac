import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { installed, ROOT } from '../lib/run.mjs';

/** Built with Xcode 27, an app without the scene life cycle is ended at launch. */
function checkScenes(info, delegate) {
  const manifest = info.UIApplicationSceneManifest;
  assert.ok(manifest, 'Info.plist has no scene manifest.');
  // A second window would be a second app on the same database.
  assert.equal(manifest.UIApplicationSupportsMultipleScenes, false);
  const [scene] = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const swift = readFileSync(installed('expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'), 'utf8');
  assert.ok(swift.includes(`@objc(${scene.UISceneDelegateClassName})`), 'No such scene delegate.');
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/, 'The scene starts React Native already.');
}

export async function checkIosProject(scratch) {
  const { parse } = (await import('plist')).default;
  const read = (path) => readFileSync(join(scratch, 'ios', path), 'utf8');
  const project = read('WeldReport.xcodeproj/project.pbxproj');

  const info = parse(read('WeldReport/Info.plist'));
  const asks = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asks.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  // The local network is for the development launcher, whose build phase drops it from a release.
  assert.match(project, /Strip Local Network Keys for Release/);
  assert.equal(info.UISupportedInterfaceOrientations.length, 4);
  assert.equal(info.UIUserInterfaceStyle, 'Light');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.ok(!info.UIFileSharingEnabled, 'The Files app could change stored records.');
  assert.match(project, /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.deepEqual(parse(read('WeldReport/WeldReport.entitlements')), {});

  const privacy = parse(read('WeldReport/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  assert.equal(privacy.NSPrivacyAccessedAPITypes.length, 4);

  const delegate = read('WeldReport/AppDelegate.swift');
  checkScenes(info, delegate);
  assert.match(delegate, /keepRecordsOutOfBackups\(\)\s+return super\.application/);
  assert.match(delegate, /isExcludedFromBackup = true/);
  const source = readFileSync(join(ROOT, 'src/platform/database/index.ts'), 'utf8');
  const [, folder] = /FOLDER = '(.+)'/.exec(source);
  assert.ok(
    delegate.includes(`library.appendingPathComponent("${folder}"`),
    "The database's folder is not the one kept out of backups.",
  );
}

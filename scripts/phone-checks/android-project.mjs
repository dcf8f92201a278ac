import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { linkedPackages } from './native-code.mjs';

const require = createRequire(import.meta.url);

/** Each is explained in docs/releasing.md. The number is the last Android API that is asked. */
const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE 28',
  'android.permission.WRITE_EXTERNAL_STORAGE 28',
  'com.android.vending.BILLING',
];

const readXml = (path) => require('expo/config-plugins').XML.readXMLAsync({ path });

/** As Gradle merges them: the app's own line for a permission wins over a library's. */
async function mergedPermissions(app) {
  const paths = Object.values(linkedPackages('android'))
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const libraries = (await Promise.all(paths.map(readXml))).map(({ manifest }) => manifest);
  const lines = [...libraries, app].flatMap((manifest) => manifest?.['uses-permission'] ?? []);
  return [...new Map(lines.map(({ $ }) => [$['android:name'], $])).values()]
    .filter((line) => line['tools:node'] !== 'remove')
    .map((line) => `${line['android:name']} ${line['android:maxSdkVersion'] ?? ''}`.trim())
    .sort();
}

export async function checkAndroidProject(scratch) {
  const main = join(scratch, 'android/app/src/main');
  const { manifest } = await readXml(join(main, 'AndroidManifest.xml'));
  assert.deepEqual(await mergedPermissions(manifest), PERMISSIONS);
  assert.ok(manifest['uses-feature'].every(({ $ }) => $['android:required'] === 'false'));

  const [application] = manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/no_backup');
  const rules = (await readXml(join(main, 'res/xml/no_backup.xml')))['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    const excluded = rules[route][0].exclude.map(({ $ }) => $.domain);
    assert.ok(excluded.includes('file') && excluded.includes('database'), `${route} has records.`);
  }

  const activity = application.activity[0].$;
  assert.equal(activity['android:screenOrientation'], 'unspecified');
  assert.equal(activity['android:windowSoftInputMode'], 'adjustResize');
  // Otherwise a rotation would restart the screen and lose its form.
  assert.match(activity['android:configChanges'], /orientation.*screenSize/);

  const read = (path) => readFileSync(join(main, 'res', path), 'utf8');
  assert.match(read('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.match(read('values/styles.xml'), /splashscreen_logo/);
  assert.match(read('values/strings.xml'), /user_interface_style[^>]*>light</);
}

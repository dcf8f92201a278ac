const { withAndroidManifest } = require('expo/config-plugins');

/** The picture picker asks for storage up to Android 9, and never after. */
const LAST_API_WITH_STORAGE = '28';

/** The camera permission implies these, and Play would hide the app from tablets without them. */
const OPTIONAL_HARDWARE = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    for (const { $: permission } of manifest['uses-permission']) {
      if (!permission['android:name'].endsWith('_EXTERNAL_STORAGE')) continue;
      permission['android:maxSdkVersion'] = LAST_API_WITH_STORAGE;
      permission['tools:replace'] = 'android:maxSdkVersion';
    }
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return mod;
  });

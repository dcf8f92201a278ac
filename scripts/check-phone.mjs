// `npm run check:phone`: all that can be checked of the iOS and Android builds without their SDKs.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installTools } from './lib/install.mjs';
import { installed, main, node } from './lib/run.mjs';
import { checkAndroidProject } from './phone-checks/android-project.mjs';
import { checkBundles } from './phone-checks/bundles.mjs';
import { checkIosProject } from './phone-checks/ios-project.mjs';
import { checkAutolinking, checkCodegen, prebuild } from './phone-checks/native-code.mjs';

const runPhoneTests = () =>
  node(installed('jest/bin/jest.js'), ['--selectProjects', 'ios', 'android']);

const CHECKS = {
  'Prebuild, on a copy': prebuild,
  "Android's manifest and backup rules": checkAndroidProject,
  "iOS's Info.plist, privacy manifest and backup exclusion": checkIosProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Hermes bundles, with no browser-only module': checkBundles,
  // For a run that `npm run test:all` follows, which has these tests too.
  ...(!process.argv.includes('--no-tests') && {
    'The app under the iOS and Android presets': runPhoneTests,
  }),
};

await main(async () => {
  installTools();
  const scratch = mkdtempSync(join(tmpdir(), 'weld-phone-'));
  try {
    for (const [name, check] of Object.entries(CHECKS)) {
      console.log(`${name}…`);
      await check(scratch);
    }
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
  console.log('Every phone check passed.');
});

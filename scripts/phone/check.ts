/** Checks all that can be checked of the phone builds without Xcode or the Android SDK. */
import {rmSync} from 'node:fs';

import {checkBundle} from './checkBundle';
import {checkAutolinking, checkCodegen, checkFonts} from './checkLinking';
import {OUTPUT_DIRECTORY, PLATFORMS} from './reactNativeCli';

async function checkPhoneBuilds(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  checkAutolinking();
  checkFonts();
  for (const platform of PLATFORMS) {
    checkCodegen(platform);
    const bytecodeSize = await checkBundle(platform);
    const megabytes = (bytecodeSize / 1e6).toFixed(2);
    process.stdout.write(`${platform}: passed, ${megabytes} MB of bytecode\n`);
  }
}

checkPhoneBuilds();

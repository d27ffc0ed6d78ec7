// Everything about the phone builds that can be checked without a phone SDK.
// Name any of `projects`, `linking` and `bundles` to run only those.
import { checkAndroidProject } from './phone-checks/android-project.mjs';
import { checkAutolinking, checkCodegen, checkReleaseBundle } from './phone-checks/builds.mjs';
import { checkIosProject } from './phone-checks/ios-project.mjs';

const groups = {
  projects: [(platform) => (platform === 'ios' ? checkIosProject() : checkAndroidProject())],
  linking: [checkAutolinking, checkCodegen],
  bundles: [checkReleaseBundle],
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(groups);
if (!chosen.every((name) => Object.hasOwn(groups, name))) {
  console.error(`Choose from: ${Object.keys(groups).join(', ')}`);
  process.exit(2);
}

async function checkPlatform(platform) {
  try {
    for (const check of chosen.flatMap((name) => groups[name])) {
      console.log(`${platform}: ${await check(platform)}`);
    }
  } catch (error) {
    console.error(`${platform}: ${error.message}${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}

await Promise.all(['ios', 'android'].map(checkPlatform));

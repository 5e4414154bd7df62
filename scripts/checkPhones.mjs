// Checks what can be checked of the phone builds without Xcode or Gradle.
import { androidChecks } from './phones/androidChecks.mjs';
import { billingChecks } from './phones/billingChecks.mjs';
import { bundleChecks } from './phones/bundleChecks.mjs';
import { iosChecks } from './phones/iosChecks.mjs';
import { libraryChecks } from './phones/libraryChecks.mjs';
import { listingChecks } from './phones/listingChecks.mjs';
import { runChecks } from './phones/project.mjs';

await runChecks({
  ...libraryChecks,
  ...iosChecks,
  ...androidChecks,
  ...billingChecks,
  ...listingChecks,
  ...bundleChecks,
});

// `npm run check:release`: checks the production bundles and the native permissions.
import { rmSync } from 'node:fs';
import path from 'node:path';

import { checkBundles } from './bundles';
import { ROOT_DIRECTORY } from './expo';
import { checkPermissions } from './permissions';

const outputDirectory = path.join(ROOT_DIRECTORY, '.local/release');
const prebuildDirectory = path.join(outputDirectory, 'prebuild');

rmSync(outputDirectory, { recursive: true, force: true });
checkBundles(path.join(outputDirectory, 'bundles'));
try {
  checkPermissions(prebuildDirectory);
} finally {
  // Metro and Jest would otherwise crawl the copy's package.json and node_modules link.
  rmSync(prebuildDirectory, { recursive: true, force: true });
}

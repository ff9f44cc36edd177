// Gives the checkout back the dependencies that build-package.mjs left out of the archive.
import { renameSync } from 'node:fs';

renameSync('dist/checkout-package.json', 'package.json');

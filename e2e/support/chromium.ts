import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find((path) => existsSync(path));

/** `CHROMIUM` names the browser; else one on the PATH is used, else Playwright's own. */
export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

import { join } from 'node:path';

import { program } from 'commander';

import { version } from '../package.json';
import { onboardCommand } from './onboard/onboardCommand';
import { hostOption, portOption, urlOf } from './options';
import { runCommand } from './run/runCommand';
import { serveConsole } from './serveConsole';
import { simCommand } from './simCommand';

/** The same folder from `cli/` in a checkout and from `dist/` in the package. */
const WEB_BUILD = join(__dirname, '..', 'dist', 'web');

program
  .name('robot-navigation-control')
  .description('Serve the browser console for ROS 2 Nav2 robots, with its demo.')
  .version(version)
  .enablePositionalOptions()
  .addOption(portOption(8080))
  .addOption(hostOption())
  .action(async (address: { port: number; host: string }) => {
    const { port } = await serveConsole(WEB_BUILD, address);
    console.log(`Robot Navigation Control is at ${urlOf('http', address.host, port)}`);
  })
  .addCommand(simCommand())
  .addCommand(runCommand())
  .addCommand(onboardCommand())
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));

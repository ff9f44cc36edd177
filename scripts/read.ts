/* Runs the app's reader on each photo of DIR/cases.json, and prints a line of JSON for each. */
import { runOnFolder } from './casesCommand';
import { readCases } from './readCases';

runOnFolder('read', 'cases.json', async (folder) => {
  for await (const line of readCases(folder)) console.log(JSON.stringify(line));
});

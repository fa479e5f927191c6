import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';

/** Returns the command's standard output. */
export function runReactNativeCli(cliArguments: string[]): string {
  const {status, stdout, stderr} = spawnSync(
    'node_modules/.bin/react-native',
    cliArguments,
    {encoding: 'utf8'},
  );

  assert(
    status === 0,
    `react-native ${cliArguments.join(' ')} failed:\n${stdout}${stderr}`,
  );
  return stdout;
}

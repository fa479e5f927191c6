import assert from 'node:assert/strict';
import * as v from 'valibot';
import {name as podPackageName} from '../../modules/health-kit/package.json';
import {runReactNativeCli} from './runReactNativeCli';

const cliConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({
      platforms: v.object({
        ios: v.nullish(v.object({podspecPath: v.string()})),
      }),
    }),
  ),
});

export function checkAutolinking(): void {
  const output = runReactNativeCli(['config', '--platform', 'ios']);
  const {dependencies} = v.parse(cliConfigSchema, JSON.parse(output));

  assert(
    dependencies[podPackageName]?.platforms.ios,
    `Autolinking finds no podspec for ${podPackageName}`,
  );
}

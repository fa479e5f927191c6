import {rmSync} from 'node:fs';
import path from 'node:path';

// The Homey CLI copies the 24 MB compiler into the app, because it is an optional peer of valibot.
rmSync(path.join(__dirname, '../.homeybuild/node_modules/typescript'), {
  recursive: true,
  force: true,
});

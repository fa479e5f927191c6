import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parsePropertyList} from 'plist';
import * as v from 'valibot';

export const APP_DIRECTORY = 'ios/Pulsehaus';
export const PROJECT_DIRECTORY = 'ios/Pulsehaus.xcodeproj';
export const POD_DIRECTORY = 'modules/health-kit';
export const FONT_DIRECTORY = 'src/assets/fonts';

/** Returns the path of every file under `directory`, at any depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readJson<Output>(
  filePath: string,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  return v.parse(schema, JSON.parse(readText(filePath)));
}

export function readPropertyList(filePath: string): Record<string, unknown> {
  return v.parse(
    v.record(v.string(), v.unknown()),
    parsePropertyList(readText(filePath)),
  );
}

import assert from 'node:assert/strict';
import path from 'node:path';
import {listFiles, POD_DIRECTORY, readText} from './files';

const LOCAL_IMPORT_PATTERN = /(?<=^#import ").+(?="$)/gm;

/** HKHealthStore's write methods, and an authorization request whose share set is not empty. */
const WRITE_ACCESS_PATTERN =
  /\b(save|delete)Objects?\w*:|ToShareTypes:(?!\[NSSet set\])/;

export function checkPodSources(): void {
  const filePaths = listFiles(`${POD_DIRECTORY}/ios`);
  const fileNames = filePaths.map(filePath => path.basename(filePath));

  for (const filePath of filePaths) {
    const source = readText(filePath);
    assert(
      !WRITE_ACCESS_PATTERN.test(source),
      `${filePath} uses write access to HealthKit`,
    );

    for (const headerName of source.match(LOCAL_IMPORT_PATTERN) ?? []) {
      assert(
        fileNames.includes(headerName),
        `${filePath} imports missing ${headerName}`,
      );
    }
  }
}

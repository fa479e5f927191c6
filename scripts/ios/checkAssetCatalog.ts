import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {APP_DIRECTORY, listFiles, readJson} from './files';

const contentsSchema = v.object({
  images: v.optional(v.array(v.object({filename: v.optional(v.string())})), []),
});

export function checkAssetCatalog(): void {
  const contentsPaths = listFiles(`${APP_DIRECTORY}/Images.xcassets`).filter(
    filePath => filePath.endsWith('Contents.json'),
  );

  for (const contentsPath of contentsPaths) {
    const {images} = readJson(contentsPath, contentsSchema);

    for (const fileName of images.flatMap(image => image.filename ?? [])) {
      const imagePath = path.join(path.dirname(contentsPath), fileName);
      assert(
        existsSync(imagePath),
        `The asset catalog refers to missing ${imagePath}`,
      );
    }
  }
}

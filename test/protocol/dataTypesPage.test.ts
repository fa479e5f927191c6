import {readFileSync} from 'node:fs';
import path from 'node:path';

import {renderDataTypesPage} from '../../scripts/docs/renderDataTypesPage';

it('has a docs/data-types.md that equals the output of `npm run generate:docs`', () => {
  const committedPage = readFileSync(
    path.join(__dirname, '../../docs/data-types.md'),
    'utf8',
  );

  expect(committedPage).toBe(renderDataTypesPage());
});

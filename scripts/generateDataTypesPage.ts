import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {renderDataTypesPage} from './docs/renderDataTypesPage';

writeFileSync(
  path.join(__dirname, '../docs/data-types.md'),
  renderDataTypesPage(),
);

import path from 'node:path';
import ts from 'typescript';

import {readMessages, readNamespaces, SOURCE_DIRECTORY} from './localeFiles';

const KEY_PATTERN = new RegExp(
  `^(${Object.keys(readNamespaces('en')).join('|')}):\\w`,
);

/** Returns every string that a template can produce, from the literal types of its expressions. */
function expandTemplate(template, typeChecker) {
  return template.templateSpans.reduce(
    (prefixes, span) => {
      const type = typeChecker.getTypeAtLocation(span.expression);
      const literalTypes = type.isUnion() ? type.types : [type];

      return prefixes.flatMap(prefix =>
        literalTypes.map(({value}) => prefix + value + span.literal.text),
      );
    },
    [template.head.text],
  );
}

function findUsedKeys() {
  const configPath = path.join(SOURCE_DIRECTORY, '../tsconfig.json');
  const {fileNames, options} = ts.getParsedCommandLineOfConfigFile(
    configPath,
    {},
    ts.sys,
  );
  const program = ts.createProgram(fileNames, options);
  const typeChecker = program.getTypeChecker();
  const keys = [];

  function collectKeys(node) {
    if (ts.isStringLiteralLike(node) && KEY_PATTERN.test(node.text)) {
      keys.push(node.text);
    } else if (
      ts.isTemplateExpression(node) &&
      KEY_PATTERN.test(node.head.text)
    ) {
      keys.push(...expandTemplate(node, typeChecker));
    }
    ts.forEachChild(node, collectKeys);
  }

  for (const fileName of fileNames) {
    collectKeys(program.getSourceFile(fileName));
  }
  return keys;
}

const usedKeys = findUsedKeys();
const englishKeys = readMessages('en').map(({key}) => key);

it('has an English text for every key that the source uses', () => {
  expect(usedKeys.filter(key => !englishKeys.includes(key))).toEqual([]);
});

it('uses every English key', () => {
  expect(englishKeys.filter(key => !usedKeys.includes(key))).toEqual([]);
});

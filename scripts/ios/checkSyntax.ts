import assert from 'node:assert/strict';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {SaxesParser} from 'saxes';
import {APP_DIRECTORY, listFiles, PROJECT_DIRECTORY, readText} from './files';

const XML_EXTENSIONS = [
  '.entitlements',
  '.plist',
  '.storyboard',
  '.xcprivacy',
  '.xcscheme',
];

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function checkSwiftNode(node: SgNode, filePath: string): void {
  const lineNumber = node.range().start.line + 1;
  assert(
    node.kind() !== 'ERROR' && node.text() !== '',
    `${filePath}:${lineNumber}: Swift syntax error`,
  );

  for (const child of node.children()) {
    checkSwiftNode(child, filePath);
  }
}

/** Parses the app target's Swift and XML files. It does not check Swift's types. */
export function checkSyntax(): void {
  registerDynamicLanguage({swift});

  for (const filePath of [APP_DIRECTORY, PROJECT_DIRECTORY].flatMap(
    listFiles,
  )) {
    const extension = path.extname(filePath);
    if (extension === '.swift') {
      checkSwiftNode(parse('swift', readText(filePath)).root(), filePath);
    } else if (XML_EXTENSIONS.includes(extension)) {
      new SaxesParser({fileName: filePath}).write(readText(filePath)).close();
    }
  }
}

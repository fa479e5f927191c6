import assert from 'node:assert/strict';
import {getLanguageTag, LANGUAGES} from '../../protocol/languages';
import {APP_DIRECTORY, readPropertyList, readText} from './files';

const USAGE_DESCRIPTION_KEYS = [
  'NSHealthShareUsageDescription',
  // App Store Connect requires this key even of an app that only reads.
  'NSHealthUpdateUsageDescription',
  'NSLocalNetworkUsageDescription',
];

const STRINGS_ENTRY_PATTERN = /^"(\w+)" = "([^"]+)";$/;

function readStrings(languageTag: string): Map<string, string> {
  const filePath = `${APP_DIRECTORY}/${languageTag}.lproj/InfoPlist.strings`;
  const strings = new Map<string, string>();

  for (const line of readText(filePath).trim().split('\n')) {
    const [, key, text] = STRINGS_ENTRY_PATTERN.exec(line) ?? [];
    assert(key && text, `${filePath} has a malformed line: ${line}`);
    strings.set(key, text);
  }
  return strings;
}

export function checkLocalizations(): void {
  for (const languageTag of LANGUAGES.map(getLanguageTag)) {
    const strings = readStrings(languageTag);
    for (const key of USAGE_DESCRIPTION_KEYS) {
      assert(strings.has(key), `${languageTag}.lproj lacks ${key}`);
    }
  }

  const infoValues = readPropertyList(`${APP_DIRECTORY}/Info.plist`);
  for (const [key, englishText] of readStrings('en')) {
    assert(
      infoValues[key] === englishText,
      `Info.plist: ${key} is absent or differs from en.lproj`,
    );
  }
}

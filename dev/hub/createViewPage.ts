import path from 'node:path';

import {readTexts} from '../../hub/manifest/createTranslator';
import {
  buildPairingHtml,
  buildWidgetHtml,
  bundleFile,
} from '../../hub/scripts/buildViews';
import type {Language} from '../../protocol/languages';
import type {HttpReply} from './httpMessages';

/** Wraps a real view in what Homey provides: its style variables and the `Homey` object. */
export async function createViewPage(
  isPairingView: boolean,
  language: Language,
): Promise<HttpReply> {
  const texts = readTexts(language);
  const textsJson = JSON.stringify(texts).replaceAll('<', '\\u003c');
  const hostHtml = `
    <link rel="icon" href="data:," />
    <style>${await bundleFile(path.join(__dirname, 'viewHost.css'))}</style>
    <script type="application/json" id="texts">${textsJson}</script>
    <script>${await bundleFile(path.join(__dirname, 'viewHost.ts'))}</script>`;

  // A widget is a whole document. A pairing view is a fragment of Homey's own.
  const content = isPairingView
    ? `<!doctype html>
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      ${hostHtml}
      <body class="homey-pairing">${await buildPairingHtml()}</body>`
    : (await buildWidgetHtml()).replace('<head>', () => `<head>${hostHtml}`);

  return {status: 200, contentType: 'text/html; charset=utf-8', content};
}

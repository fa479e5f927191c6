import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import * as v from 'valibot';

import {PairingSession} from '../../hub/lib/pairing/PairingSession';
import type {PairingState} from '../../hub/lib/pairing/PairingState';
import {Localizer} from '../../hub/lib/text/Localizer';
import {createWidgetModel} from '../../hub/lib/widgets/createWidgetModel';
import {WIDGET_IDS} from '../../hub/lib/widgets/widgetSettings';
import {createTranslator} from '../../hub/manifest/createTranslator';
import {FONT_PATHS} from '../../hub/scripts/buildViews';
import {isLanguage} from '../../protocol/languages';
import {createViewPage} from './createViewPage';
import {
  createErrorReply,
  createJsonReply,
  type HttpReply,
  type HttpRequest,
} from './httpMessages';
import {PAIRED_DEVICE_ID, type StandInHomey} from './StandInHomey';
import {TEST_HUB_ORIGIN} from './testSyncUrl';

const viewIdSchema = v.picklist([...WIDGET_IDS, 'pair', 'repair']);
const newDeviceSchema = v.object({
  name: v.string(),
  data: v.object({id: v.string()}),
});

/** Serves the app's real widgets and pairing view, and answers their stand-in `Homey` object. */
export class ViewServer {
  private readonly sessionsByViewId = new Map<string, PairingSession>();

  constructor(private readonly homey: StandInHomey) {}

  /** `resourcePath` is `<view id>/<resource>`, where the empty resource is the page. */
  async serveResource(
    resourcePath: string,
    {url, body}: HttpRequest,
  ): Promise<HttpReply> {
    const [viewId, resource] = resourcePath.split('/');
    if (!v.is(viewIdSchema, viewId) || resource === undefined) {
      return createErrorReply(404, 'not_found');
    }

    const isPairingView = viewId === 'pair' || viewId === 'repair';
    const languageCode = url.searchParams.get('language') ?? '';
    const language = isLanguage(languageCode) ? languageCode : 'en';

    switch (resource) {
      case '':
        this.closeSession(viewId);
        return createViewPage(isPairingView, language);

      case 'state': {
        const localizer = new Localizer(language, createTranslator(language));
        const query = Object.fromEntries(url.searchParams);
        return createJsonReply(
          isPairingView
            ? await this.getPairingState(viewId, localizer)
            : createWidgetModel(viewId, query, this.homey.app, localizer),
        );
      }

      case 'refresh-count':
        return createJsonReply(this.homey.platform.widgetRefreshCount);

      case 'device': {
        const {name, data} = v.parse(newDeviceSchema, body);
        await this.homey.addDevice(data.id, name);
        return createJsonReply(null);
      }

      default:
        return serveFont(resource);
    }
  }

  closeSessions(): void {
    for (const viewId of this.sessionsByViewId.keys()) {
      this.closeSession(viewId);
    }
  }

  private closeSession(viewId: string): void {
    this.sessionsByViewId.get(viewId)?.close();
    this.sessionsByViewId.delete(viewId);
  }

  private async getPairingState(
    viewId: 'pair' | 'repair',
    {viewLocale}: Localizer,
  ): Promise<PairingState> {
    const deviceId = viewId === 'pair' ? randomUUID() : PAIRED_DEVICE_ID;

    // The page polls for the state, so the session has nothing to send.
    const session =
      this.sessionsByViewId.get(viewId) ??
      new PairingSession(this.homey.app, deviceId, () => Promise.resolve());
    this.sessionsByViewId.set(viewId, session);

    // With this origin, a URL that is copied from the view works in the preview.
    const state = await session.getState();
    const syncUrls = state.syncUrls?.map(({kind, url}) => ({
      kind,
      url: TEST_HUB_ORIGIN + new URL(url).pathname,
    }));

    return {...state, locale: viewLocale, syncUrls: syncUrls ?? null};
  }
}

async function serveFont(fileName: string): Promise<HttpReply> {
  const fontPath = FONT_PATHS.get(fileName);
  return fontPath
    ? {status: 200, contentType: 'font/ttf', content: await readFile(fontPath)}
    : createErrorReply(404, 'not_found');
}

import type {Translate} from '../../lib/text/Translate';
import type {WidgetModel} from '../../lib/widgets/WidgetModel';
import {
  DEVICE_SETTING_ID,
  METRIC_SETTING_IDS,
  WIDGET_REFRESH_EVENT,
} from '../../lib/widgets/widgetSettings';
import {MINUTE_MS} from '../../protocol/durations';
import {setDataColor, showContent} from '../common/elements';
import {renderEmptyState, renderWidget} from './renderWidget';

/** The part of Homey's widget API that is used here. The SDK's types do not cover it. */
interface WidgetHomey {
  __: Translate;
  api(method: 'GET', path: string): Promise<WidgetModel>;
  getSettings(): Record<string, {id?: string} | null | undefined>;
  on(event: string, listener: () => void): void;
  ready(options: {height: number}): void;
  setHeight(height: number): void;
}

declare global {
  interface Window {
    onHomeyReady: (homey: WidgetHomey) => void;
  }
}

function getRequestPath(homey: WidgetHomey): string {
  const settings = homey.getSettings();
  const metricIds = Object.values(METRIC_SETTING_IDS)
    .flat()
    .flatMap(settingId => settings[settingId]?.id ?? []);
  const query = new URLSearchParams({
    deviceId: settings[DEVICE_SETTING_ID]?.id ?? '',
    metricIds: metricIds.join(','),
  });

  return `/?${query.toString()}`;
}

async function refreshWidget(homey: WidgetHomey): Promise<void> {
  try {
    const model = await homey.api('GET', getRequestPath(homey));
    showContent(model.locale, renderWidget(model));
  } catch (error) {
    console.warn('Failed to load the widget model', error);

    const errorState = renderEmptyState(
      'triangle-alert',
      homey.__('widgets.loadFailed.message'),
      homey.__('widgets.loadFailed.remedy'),
    );
    showContent(null, setDataColor('var(--warning-text)', errorState));
  }
}

async function startWidget(homey: WidgetHomey): Promise<void> {
  const getHeightPx = () =>
    Math.ceil(document.body.getBoundingClientRect().height);

  homey.on(WIDGET_REFRESH_EVENT, () => void refreshWidget(homey));
  // The ages in the model grow without any event.
  setInterval(() => void refreshWidget(homey), MINUTE_MS);

  // Homey shows its own loading state until `ready`.
  await refreshWidget(homey);
  homey.ready({height: getHeightPx()});

  const observer = new ResizeObserver(() => homey.setHeight(getHeightPx()));
  observer.observe(document.body);
}

window.onHomeyReady = homey => void startWidget(homey);

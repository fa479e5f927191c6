import {PAIRING_STATE_EVENT} from '../../hub/lib/pairing/PairingState';

// Runs in the browser before a view's own script, and provides the `Homey` object.

/** Polling holds no connection open. Event streams in five frames would use up the browser's six. */
const POLL_INTERVAL_MS = 500;

const pageQuery = new URLSearchParams(location.search);
const texts = JSON.parse(
  document.getElementById('texts')?.textContent ?? '{}',
) as Record<string, string>;

async function fetchJson(path: string, init?: RequestInit): Promise<unknown> {
  const url = new URL(path, location.href);
  url.searchParams.set('language', pageQuery.get('language') ?? 'en');

  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(`${url.pathname} returned status ${response.status}`);
  }
  return response.json();
}

function watchResource(path: string, listener: (value: unknown) => void): void {
  let previousJson = '';

  async function pollResource(): Promise<void> {
    const value = await fetchJson(path);
    const json = JSON.stringify(value);
    if (json !== previousJson) {
      previousJson = json;
      listener(value);
    }
  }

  setInterval(() => void pollResource().catch(console.warn), POLL_INTERVAL_MS);
}

/** Resizes the embedding iframe, as Homey's dashboard does. */
function setHeight(heightPx: number): void {
  const frame = window.frameElement as HTMLElement | null;
  frame?.style.setProperty('height', `${heightPx}px`);
}

const homey = {
  __: (key: string) => texts[key] ?? key,
  on: (event: string, listener: (value: unknown) => void) =>
    watchResource(
      event === PAIRING_STATE_EVENT ? 'state' : 'refresh-count',
      listener,
    ),

  // Widgets. A query parameter such as `metric=stepCount` stands for a setting.
  api: (_method: string, path: string) => fetchJson(path.replace('/', 'state')),
  getSettings: () =>
    Object.fromEntries([...pageQuery].map(([key, id]) => [key, {id}])),
  ready: ({height}: {height: number}) => setHeight(height),
  setHeight,

  // Pairing views.
  emit: () => fetchJson('state'),
  createDevice: (device: unknown) =>
    fetchJson('device', {method: 'POST', body: JSON.stringify(device)}),
  done: () => location.reload(),
};

const viewWindow: Window & {
  Homey?: typeof homey;
  onHomeyReady?: (widgetHomey: typeof homey) => void;
} = window;

document.documentElement.classList.toggle(
  'homey-dark-mode',
  pageQuery.get('theme') === 'dark',
);
viewWindow.Homey = homey;
window.addEventListener('load', () => viewWindow.onHomeyReady?.(homey));

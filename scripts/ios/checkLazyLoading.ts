import assert from 'node:assert/strict';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import vm from 'node:vm';
import {name as appName} from '../../app.json';
import {ACTIVE_LANGUAGE, createNativeGlobals} from './createNativeGlobals';

type MetroModules = Map<number, {isInitialized: boolean}>;

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

const UI_PATTERN = /^src\/(App|components|navigation|screens)\b/;
const HOME_PATTERN = /^src\/screens\/home\//;
const INACTIVE_LANGUAGE_PATTERN = new RegExp(
  `^(src/i18n/locales|protocol/catalog/names)/(?!en|${ACTIVE_LANGUAGE})[a-z]{2}\\b`,
);

async function waitUntil(event: string, isDone: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!isDone()) {
    assert(Date.now() < deadlineMs, `Timed out waiting for ${event}`);
    await waitForDelay(POLL_INTERVAL_MS);
  }
}

/**
 * Launches `bundle` in the background, then connects a scene. Jest cannot show which modules that
 * evaluates, because it depends on Metro's inline requires.
 * @param sourcePaths The source map's paths: the polyfills, then the modules in the order of their ids.
 */
export async function checkLazyLoading(
  bundle: string,
  sourcePaths: string[],
): Promise<void> {
  let isDeliveryAcknowledged = false;
  const context = vm.createContext(
    createNativeGlobals(() => (isDeliveryAcknowledged = true)),
  );
  // displayErrors would add the minified source line to an error's stack.
  const runCode = (code: string): unknown =>
    vm.runInContext(code, context, {displayErrors: false});

  // Metro's runtime precedes the first `__d` call, and its `__c` returns a new module registry.
  const definitionsIndex = bundle.indexOf('\n__d(');
  runCode(bundle.slice(0, definitionsIndex));
  const modules = runCode('__c()') as MetroModules;
  const getEvaluatedPaths = (pattern: RegExp) =>
    sourcePaths
      .slice(sourcePaths.indexOf('index.js'))
      .filter(
        (path, id) => modules.get(id)?.isInitialized && pattern.test(path),
      );

  runCode(bundle.slice(definitionsIndex));
  await waitUntil('the sync', () => isDeliveryAcknowledged);
  const uiPaths = getEvaluatedPaths(UI_PATTERN).join(', ');
  assert(uiPaths === '', `A background launch evaluates ${uiPaths}`);

  runCode(
    `RN$AppRegistry.runApplication('${appName}', {rootTag: 1, fabric: true})`,
  );
  await waitUntil('Home', () => getEvaluatedPaths(HOME_PATTERN).length > 0);
  const languagePaths = getEvaluatedPaths(INACTIVE_LANGUAGE_PATTERN).join(', ');
  assert(
    languagePaths === '',
    `A launch in "${ACTIVE_LANGUAGE}" evaluates ${languagePaths}`,
  );
}

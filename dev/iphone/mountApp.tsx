import {createRoot} from 'react-dom/client';
import type {Metrics} from 'react-native-safe-area-context';

import {App} from '../../src/App';
import type {AppRuntime} from '../../src/store/startApp';
import {SystemBars} from './SystemBars';

import './fonts.css';
import './iphone.css';
import './switch.css';

function readSafeAreaMetrics(): Metrics {
  const style = getComputedStyle(document.documentElement);
  const readInset = (edge: string) =>
    parseFloat(style.getPropertyValue(`--safe-area-${edge}`));

  return {
    frame: {x: 0, y: 0, width: innerWidth, height: innerHeight},
    insets: {
      top: readInset('top'),
      bottom: readInset('bottom'),
      left: 0,
      right: 0,
    },
  };
}

/** Fills the window with the real app, and adds what iOS provides: fonts, safe areas and system bars. */
export function mountApp(runtime: AppRuntime): void {
  const screenElement = document.createElement('div');
  screenElement.className = 'iphone-screen';
  document.body.append(screenElement);

  createRoot(screenElement).render(
    <>
      <App runtime={runtime} initialSafeAreaMetrics={readSafeAreaMetrics()} />
      <SystemBars services={runtime.services} />
    </>,
  );
}

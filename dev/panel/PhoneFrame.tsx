import {useSyncExternalStore, type CSSProperties} from 'react';

import type {Unsubscribe} from '../../src/lib/services/Unsubscribe';

/** The screen, its bezel and the page's padding. */
const FULL_HEIGHT_PX = 920;

function subscribeToResize(listener: () => void): Unsubscribe {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** The app has its own window, so that it measures the phone. A short browser window scales it down. */
export function PhoneFrame() {
  const scale = useSyncExternalStore(subscribeToResize, () =>
    Math.min(innerHeight / FULL_HEIGHT_PX, 1),
  );

  return (
    <div className="phone" style={{'--scale': scale} as CSSProperties}>
      <iframe title="iPhone" src="/dev/phone/" />
    </div>
  );
}

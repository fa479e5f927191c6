import {useSyncExternalStore} from 'react';

import type {WidgetId} from '../../../hub/lib/widgets/widgetSettings';
import {STAND_IN_PATH_PREFIX} from '../../hub/standInApi';
import {
  getBrowserColorScheme,
  subscribeToBrowserColorScheme,
} from '../../iphone/browserColorScheme';

interface ViewFrameProps {
  title: string;
  viewId: WidgetId | 'repair';
  settings?: Record<string, string>;
}

/** Embeds one of the hub app's real views. A widget sets the height of its frame. */
export function ViewFrame({title, viewId, settings}: ViewFrameProps) {
  const theme = useSyncExternalStore(
    subscribeToBrowserColorScheme,
    getBrowserColorScheme,
  );
  const query = new URLSearchParams({theme, ...settings});

  return (
    <iframe
      className="hub-view"
      title={title}
      height={viewId === 'repair' ? 804 : 160}
      src={`${STAND_IN_PATH_PREFIX}/views/${viewId}/?${query}`}
    />
  );
}

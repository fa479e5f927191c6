import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../contexts/ServicesContext';

/** Calls `listener` when the user returns from another app or answers a system alert. */
export function useOnAppActive(listener: () => void): void {
  const {appState} = useServices();
  const handleActive = useEffectEvent(listener);

  useEffect(
    () =>
      appState.subscribe(isActive => {
        if (isActive) {
          handleActive();
        }
      }),
    [appState],
  );
}

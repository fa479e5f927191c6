import batteryIcon from 'lucide-static/icons/battery-full.svg';
import planeIcon from 'lucide-static/icons/plane.svg';
import wifiIcon from 'lucide-static/icons/wifi.svg';
import {useEffect, useState, useSyncExternalStore} from 'react';

import type {AppServices} from '../../src/lib/services/AppServices';
import {Icon} from './Icon';
import {useFormattedTime} from './useFormattedTime';

/** Draws the status bar and the home indicator over the app. */
export function SystemBars({services}: {services: AppServices}) {
  const {appearance, clock, locale, networkStatus} = services;

  const time = useFormattedTime(
    clock,
    locale.uses24HourClock() ? 'HH:mm' : 'h:mm',
  );
  const colorScheme = useSyncExternalStore(
    listener => appearance.subscribe(listener),
    () => appearance.getColorScheme(),
  );

  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    void networkStatus.isConnected().then(setIsConnected);
    return networkStatus.subscribe(setIsConnected);
  }, [networkStatus]);

  return (
    <div className="system-bars" style={{colorScheme}} aria-hidden>
      <div className="status-bar">
        <span>{time}</span>
        <span className="dynamic-island" />
        <span className="status-icons">
          <Icon url={isConnected ? wifiIcon : planeIcon} size={18} />
          <Icon url={batteryIcon} size={22} />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}

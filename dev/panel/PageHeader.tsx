import resetIcon from 'lucide-static/icons/rotate-ccw.svg';

import logoUrl from '../../src/assets/logo.svg';
import type {Clock} from '../../src/lib/services/Clock';
import {Icon} from '../iphone/Icon';
import {useFormattedTime} from '../iphone/useFormattedTime';
import {requestSession} from '../session/requestSession';

async function resetPreview(): Promise<void> {
  await requestSession('POST');
  location.reload();
}

function SimulatedTime({clock}: {clock: Clock}) {
  return (
    <p className="simulated-time">
      <small>Simulated time</small>
      <strong>{useFormattedTime(clock, 'ddd D MMM, HH:mm')}</strong>
    </p>
  );
}

export function PageHeader({clock}: {clock: Clock | undefined}) {
  return (
    <header className="card page-header">
      <img src={logoUrl} alt="" />
      <div>
        <h1>Pulsehaus preview</h1>
        <p className="muted">Both real apps, with simulated health data.</p>
      </div>
      {clock && <SimulatedTime clock={clock} />}
      <button
        className="button destructive"
        onClick={() => void resetPreview()}>
        <Icon url={resetIcon} size={16} />
        Reset
      </button>
    </header>
  );
}

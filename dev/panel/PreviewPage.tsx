import houseIcon from 'lucide-static/icons/house.svg';
import phoneIcon from 'lucide-static/icons/smartphone.svg';
import {useEffect, useState} from 'react';

import type {PreviewPhone} from '../phone/PreviewPhone';
import {Column} from './components/Column';
import {HubViews} from './hubViews/HubViews';
import {PageHeader} from './PageHeader';
import {PhoneControls} from './phoneControls/PhoneControls';
import {PhoneFrame} from './PhoneFrame';

export function PreviewPage() {
  const [phone, setPhone] = useState<PreviewPhone | null>(null);

  useEffect(() => {
    const handleStart = (event: CustomEvent<PreviewPhone>) =>
      setPhone(event.detail);
    window.addEventListener('phonestarted', handleStart);
    return () => window.removeEventListener('phonestarted', handleStart);
  }, []);

  return (
    <div className="page">
      <PhoneFrame />
      <main className="panel">
        <PageHeader clock={phone?.clock} />
        <div className="columns">
          <Column title="Simulated iPhone" iconUrl={phoneIcon}>
            {phone ? (
              <PhoneControls phone={phone} />
            ) : (
              <p className="card muted">Starting the app…</p>
            )}
          </Column>
          <Column title="Stand-in Homey" iconUrl={houseIcon}>
            <HubViews />
          </Column>
        </div>
      </main>
    </div>
  );
}

import {useEffect, useState, type PropsWithChildren} from 'react';

import {MINUTE_MS} from '../../protocol/durations';
import {useOnAppActive} from '../hooks/useOnAppActive';
import {formatLocalDate} from '../lib/time/localTime';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

// The date has its own context, so that list rows render again at midnight and not every minute.
const [NowContext, useNowMs] = createRequiredContext<number>('NowContext');
const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
export {useNowMs, useToday};

/** Provides the time and the local date, updated at each full minute and when the app becomes active. */
export function TimeProvider({children}: PropsWithChildren) {
  const {clock} = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    const delayMs = MINUTE_MS - (nowMs % MINUTE_MS);
    return clock.startTimer(delayMs, () => setNowMs(clock.getNowMs()));
  }, [clock, nowMs]);
  useOnAppActive(() => setNowMs(clock.getNowMs()));

  return (
    <NowContext value={nowMs}>
      <TodayContext value={formatLocalDate(nowMs)}>{children}</TodayContext>
    </NowContext>
  );
}

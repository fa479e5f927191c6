import {OffsetClock} from '../../dev/session/OffsetClock';
import {FakeClock} from '../fakes/FakeClock';

function startOneMinuteTimer() {
  const baseClock = new FakeClock(0);
  const clock = new OffsetClock(0, baseClock);
  const firedTimesMs = [];
  const cancelTimer = clock.startTimer(60_000, () =>
    firedTimesMs.push(clock.getNowMs()),
  );

  return {baseClock, clock, firedTimesMs, cancelTimer};
}

it('fires a timer once if a skip passes its due time', async () => {
  const {baseClock, clock, firedTimesMs} = startOneMinuteTimer();

  clock.setOffsetMs(90_000);
  await baseClock.advanceTime(120_000);

  expect(firedTimesMs).toEqual([90_000]);
});

it('keeps the due time of a timer that a skip does not reach', async () => {
  const {baseClock, clock, firedTimesMs} = startOneMinuteTimer();

  clock.setOffsetMs(20_000);
  await baseClock.advanceTime(120_000);

  expect(firedTimesMs).toEqual([60_000]);
});

it('does not restart a cancelled timer on a skip', async () => {
  const {baseClock, clock, firedTimesMs, cancelTimer} = startOneMinuteTimer();

  cancelTimer();
  clock.setOffsetMs(90_000);
  await baseClock.advanceTime(120_000);

  expect(firedTimesMs).toEqual([]);
});

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {text} from 'node:stream/consumers';

const SCRIPT_PATH = path.join(__dirname, '../../../dev/replay/replayExport.ts');
const EXPORT_PATH = path.join(__dirname, '../../fixtures/exports/oneDay.xml');

function startCommand(exportPath) {
  return spawn(process.execPath, ['--import', 'tsx', SCRIPT_PATH, exportPath], {
    env: {...process.env, TZ: 'Europe/Berlin'},
  });
}

async function waitForExit(childProcess) {
  const [stderr, [exitCode]] = await Promise.all([
    text(childProcess.stderr),
    once(childProcess, 'close'),
  ]);
  return {stderr, exitCode};
}

describe('the replay of one day', () => {
  let output;
  let events;
  let payloads;

  beforeAll(async () => {
    output = await text(startCommand(EXPORT_PATH).stdout);
    events = output
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line));
    payloads = events.flatMap(event => event.payload ?? []);
  });

  it('prints a request every 15 minutes and one at the end of the day', () => {
    expect(payloads).toHaveLength(97);
  });

  it('prints a request as its timestamp and its payload', () => {
    expect(events[1]).toEqual({
      timestamp: '2027-01-08T23:15:00.000Z',
      payload: {version: 1, sentAt: '2027-01-09T00:15:00+01:00', values: []},
    });
  });

  it('sends a sample at the first sync after its creationDate', () => {
    const stepPayloads = payloads.filter(({values}) =>
      values.some(value => value.type === 'stepCount'),
    );

    expect(stepPayloads).toMatchObject([
      {sentAt: '2027-01-09T08:45:00+01:00', values: [{value: 3000}]},
    ]);
  });

  it('sends the record of the last second', () => {
    expect(payloads.at(-1).values).toMatchObject([
      {type: 'bodyMass', value: 74.8},
    ]);
  });

  it('prints each example Flow as it fires', () => {
    expect(events.filter(event => event.triggerId)).toMatchObject([
      {
        timestamp: '2027-01-09T06:15:00.000Z',
        triggerId: 'sleep_ended',
        tokens: {asleepMinutes: 480},
      },
      {
        timestamp: '2027-01-09T17:15:00.000Z',
        triggerId: 'heart_rate_above_threshold',
        tokens: {heartRate: 152},
      },
      {
        timestamp: '2027-01-09T17:45:00.000Z',
        triggerId: 'workout_ended',
        tokens: {distanceKm: 4.99},
      },
      {
        timestamp: '2027-01-09T22:00:00.000Z',
        triggerId: 'all_rings_closed',
        tokens: {move: 612},
      },
    ]);
  });

  it('prints the same bytes on a second run', async () => {
    expect(await text(startCommand(EXPORT_PATH).stdout)).toBe(output);
  });
});

it('exits quietly when its reader closes the pipe', async () => {
  const childProcess = startCommand(EXPORT_PATH);

  childProcess.stdout.destroy();

  expect(await waitForExit(childProcess)).toEqual({stderr: '', exitCode: 0});
});

it.each([
  {exportPath: 'missing.xml', expected: /^ENOENT.*missing\.xml'\n$/},
  {exportPath: 'export.zip', expected: /^export\.zip is an archive.*\n$/},
])('fails with one line for $exportPath', async ({exportPath, expected}) => {
  expect(await waitForExit(startCommand(exportPath))).toEqual({
    stderr: expect.stringMatching(expected),
    exitCode: 1,
  });
});

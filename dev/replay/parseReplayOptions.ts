import {parseArgs} from 'node:util';

import {
  INTERVAL_OPTIONS_MINUTES,
  type IntervalMinutes,
} from '../../src/store/slices/configSlice';
import {parseTimestamp} from './parseTimestamp';
import type {TimeBounds} from './ReplayWindow';

const USAGE =
  'Usage: npm run -s replay:export -- <export.xml> [--start-time ISO] [--end-time ISO] [--interval-minutes 15]';

interface ReplayOptions extends TimeBounds {
  exportPath: string;
  intervalMinutes: IntervalMinutes;
}

function parseTimeOption(
  name: string,
  text: string | undefined,
): number | undefined {
  const epochMs = text === undefined ? undefined : parseTimestamp(text);
  if (epochMs === null) {
    throw new Error(
      `${name} must be an ISO 8601 time such as 2027-01-09T07:30, but is "${text}"`,
    );
  }
  return epochMs;
}

export function parseReplayOptions(args: string[]): ReplayOptions {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'start-time': {type: 'string'},
      'end-time': {type: 'string'},
      'interval-minutes': {type: 'string', default: '15'},
      help: {type: 'boolean', short: 'h'},
    },
  });

  const [exportPath] = positionals;
  if (values.help || !exportPath || positionals.length > 1) {
    throw new Error(USAGE);
  }

  const startMs = parseTimeOption('--start-time', values['start-time']);
  const endMs = parseTimeOption('--end-time', values['end-time']);
  if (startMs !== undefined && endMs !== undefined && startMs > endMs) {
    throw new Error('--start-time must not be later than --end-time');
  }

  const intervalText = values['interval-minutes'];
  const intervalMinutes = INTERVAL_OPTIONS_MINUTES.find(
    minutes => minutes === Number(intervalText),
  );
  if (intervalMinutes === undefined) {
    throw new Error(
      `--interval-minutes must be one of ${INTERVAL_OPTIONS_MINUTES.join(', ')}, but is "${intervalText}"`,
    );
  }

  return {exportPath, startMs, endMs, intervalMinutes};
}

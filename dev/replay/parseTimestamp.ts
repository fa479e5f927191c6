const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-(\d\d))(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?$/;

/**
 * Parses ISO 8601, or an export's `2027-01-09 07:30:00 +0100`. Without a UTC offset the time is
 * local. Returns null for any other text.
 */
export function parseTimestamp(text: string): number | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, date = '', day, time = '00:00', utcOffset = ''] = match;

  // Date.parse turns February 30 into a date in March.
  if (Number(day) > 28 && new Date(date).getUTCDate() !== Number(day)) {
    return null;
  }

  const epochMs = Date.parse(`${date}T${time}${utcOffset}`);
  return Number.isNaN(epochMs) ? null : epochMs;
}

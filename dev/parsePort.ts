const MAX_PORT = 65_535;

/** Parses the value of a `--port` option, where 0 means any free port. */
export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(
      `--port must be an integer from 0 to ${MAX_PORT}, but is "${text}"`,
    );
  }
  return Number(text);
}

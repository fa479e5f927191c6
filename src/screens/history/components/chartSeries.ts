/** In stacking order, from the bottom. */
export const CHART_SERIES = [
  {result: 'ok', fillClassName: 'bg-accent'},
  {result: 'skipped', fillClassName: 'bg-inactive'},
  {result: 'failed', fillClassName: 'bg-danger'},
] as const;

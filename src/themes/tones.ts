/** The foreground color and the fill of each kind of status. */
export const TONES = {
  info: {color: 'link', fillClassName: 'bg-tint'},
  success: {color: 'success', fillClassName: 'bg-successFill'},
  warning: {color: 'warning', fillClassName: 'bg-warningFill'},
  danger: {color: 'danger', fillClassName: 'bg-dangerFill'},
  neutral: {color: 'muted', fillClassName: 'bg-background'},
} as const;

export type Tone = keyof typeof TONES;

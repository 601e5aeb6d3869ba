/** The background class and the content colour of a tinted element. */
export const TONES = {
  neutral: { background: 'bg-raised', color: 'foreground' },
  accent: { background: 'bg-accent-tint', color: 'accent' },
  success: { background: 'bg-success-tint', color: 'success' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

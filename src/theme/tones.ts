/** A tinted background with the foreground token that has 4.5:1 contrast on it. */
export const TONES = {
  neutral: {backgroundClass: 'bg-surface-variant', color: 'foreground-subtle'},
  accent: {backgroundClass: 'bg-accent-tint', color: 'accent-text'},
  rule: {backgroundClass: 'bg-rule-tint', color: 'rule-text'},
  caution: {backgroundClass: 'bg-caution-tint', color: 'caution-text'},
  danger: {backgroundClass: 'bg-danger-tint', color: 'danger-text'},
} as const;

export type Tone = keyof typeof TONES;

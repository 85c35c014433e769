const MEDAL_CLASSES = [
  'bg-palette-gold',
  'bg-on-hero-subtle',
  'bg-palette-peach',
];

/** Returns the gold, silver or bronze background for `index` 0 to 2. */
export function getMedalClass(index: number): string | undefined {
  return MEDAL_CLASSES[index];
}

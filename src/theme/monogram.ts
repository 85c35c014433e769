const PALETTE_CLASSES = [
  'bg-palette-lime',
  'bg-palette-iris',
  'bg-palette-sky',
  'bg-palette-gold',
  'bg-palette-pink',
  'bg-palette-mint',
  'bg-palette-peach',
  'bg-palette-lilac',
] as const;

/** Returns a background class for `on-accent` text. `index` wraps around. */
export function getPaletteClass(index: number): string {
  return PALETTE_CLASSES[index % PALETTE_CLASSES.length] ?? PALETTE_CLASSES[0];
}

/** Returns the same background class for the same `teamName` in every event. */
export function getMonogramClass(teamName: string): string {
  const hash = [...teamName].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return getPaletteClass(hash);
}

/** Returns the initials of the first two words, or the first two characters of a single word. */
export function getInitials(teamName: string): string {
  const words = teamName.match(/[\p{L}\p{N}][\p{L}\p{N}'’.]*/gu) ?? [teamName];
  const characters =
    words.length > 1 ? words.map(word => [...word][0]) : [...words[0]];
  return characters.slice(0, 2).join('').toUpperCase();
}

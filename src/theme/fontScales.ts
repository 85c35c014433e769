/** The size of 1rem, in points, at a font scale of 1. */
export const DEFAULT_ROOT_FONT_SIZE = 16;

// Headers, chips and buttons stay on screen while the body scrolls, so their text scales less.
export const MAX_HEADER_FONT_SCALE = 1.33;
export const MAX_CONTROL_FONT_SCALE = 1.6;

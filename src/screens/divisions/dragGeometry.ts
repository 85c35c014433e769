const SCROLL_ZONE_HEIGHT = 72;
const MAX_SCROLL_STEP = 16;

/** A vertical range in points. */
export interface Extent {
  top: number;
  bottom: number;
}

/** Returns the signed distance to scroll in one frame. It grows as `pointerY` nears an edge. */
export function getAutoScrollStep(pointerY: number, viewport: Extent): number {
  const getStep = (edgeDistance: number): number =>
    MAX_SCROLL_STEP *
    Math.min(Math.max(1 - edgeDistance / SCROLL_ZONE_HEIGHT, 0), 1);
  return Math.round(
    getStep(viewport.bottom - pointerY) - getStep(pointerY - viewport.top),
  );
}

export function findExtentKey<Key>(
  extents: Map<Key, Extent>,
  y: number,
): Key | undefined {
  return [...extents].find(([, {top, bottom}]) => top <= y && y <= bottom)?.[0];
}

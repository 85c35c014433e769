interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** In order of precision: Google's pin, a query parameter, then the centre of Google's viewport. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `(?:[?&](?:q|query|ll|coordinate|daddr|destination)=|/search/|/place/)${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = `[-+]?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)?`;
const ANGLE_PAIR = new RegExp(
  `^(${ANGLE}(?: ?[NS])?)(?: ?[,;] ?| )(${ANGLE}(?: ?[EW])?)$`,
  'i',
);
/** Matches "43,07", which is one number with a decimal comma, and positions too coarse to drive to. */
const WHOLE_NUMBER = /^[-+]?\d+$/;

/**
 * Parses a position as Apple Maps and Google Maps copy it: decimal degrees, degrees with minutes
 * and seconds, or a link that contains the position. Returns null for any other `text`.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/º/g, '°')
    .replace(/[\s()]+/g, ' ')
    .trim();
  const [, latitude, longitude] =
    [ANGLE_PAIR, ...LINK_PATTERNS]
      .map(pattern => pattern.exec(normalizedText))
      .find(match => match !== null) ?? [];
  if (
    !latitude ||
    !longitude ||
    [latitude, longitude].every(angle => WHOLE_NUMBER.test(angle))
  ) {
    return null;
  }
  const lat = parseAngle(latitude);
  const lng = parseAngle(longitude);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}

function parseAngle(text: string): number {
  const parts = text.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const sign = /^-|[SW]$/i.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

import type { Coordinates } from '../schemas/common.ts';

type Axis = keyof Coordinates;

const AXES = {
  lat: { maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S' },
  lng: { maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W' },
};

/** Captures a leading letter or sign, the magnitude, and a trailing letter. */
const DIRECTED_ANGLE_PATTERN = /^([NSEW+-]?) ?(.*?) ?([NSEW]?)$/;
/** Degrees; degrees and minutes; degrees, minutes and seconds. Only the last number may have a fraction. */
const MAGNITUDE_PATTERNS = [
  /^(\d*\.?\d+) ?°?$/,
  /^(\d+)[° ]+(\d*\.?\d+) ?'?$/,
  /^(\d+)[° ]+(\d+)[' ]+(\d*\.?\d+) ?"?$/,
];

const LINK_PATTERN = /\b(https?|geo|maps):/i;
/** Each captures a latitude and a longitude. A link's marker comes first, because its map can be centred elsewhere. */
const LINK_COORDINATE_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(-?[\d.]+),[+ ]*(-?[\d.]+)/,
  /\/(?:place|search)\/(-?[\d.]+),[+ ]*(-?[\d.]+)/,
  /(?:[?&]ll=|\/@|geo:)(-?\d+\.\d+),(-?\d+\.\d+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const LABEL_PATTERN = /\b(lat(itude)?|lng|lon(g|gitude)?)\b\.? ?[:=]?|[()[\]]/gi;
const LONGITUDE_FIRST_PATTERN = /^\W*(lng|lon)/i;

function normalizeAngle(input: string): string {
  return input
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(',', '.')
    .trim();
}

function parseMagnitude(text: string): number | null {
  const match = MAGNITUDE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = match.slice(1).map(Number);
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** Reads one latitude or longitude, such as "-2,2426" or `2°14'33.4"W`. Null if it is unreadable or out of range. */
export function parseTypedDegrees(input: string, axis: Axis): number | null {
  const { maxDegrees, positiveLetter, negativeLetter } = AXES[axis];
  const [, prefix = '', magnitudeText = '', suffix = ''] = DIRECTED_ANGLE_PATTERN.exec(normalizeAngle(input)) ?? [];
  const magnitude = parseMagnitude(magnitudeText);
  if (magnitude === null || magnitude > maxDegrees) return null;

  const direction = prefix + suffix;
  if (['', '+', positiveLetter].includes(direction)) return magnitude;
  return ['-', negativeLetter].includes(direction) ? -magnitude : null;
}

function parseAxes(latitudeText = '', longitudeText = ''): Coordinates | null {
  const lat = parseTypedDegrees(latitudeText, 'lat');
  const lng = parseTypedDegrees(longitudeText, 'lng');
  // Two whole numbers are more likely one number with a decimal comma, as in "53,48", than a place.
  if (lat === null || lng === null || (Number.isInteger(lat) && Number.isInteger(lng))) return null;
  return { lat, lng };
}

/** Hemisphere letters, which both parts must then have, identify the axes. Without them the latitude is first. */
function parseParts(first: string, second: string): Coordinates | null {
  const letterCount = [first, second].filter((part) => /[NSEW]/i.test(part)).length;
  if (letterCount === 1) return null;
  return /[EW]/i.test(first) ? parseAxes(second, first) : parseAxes(first, second);
}

/** A comma or space can separate the axes or lie inside one, so exactly one separator must give a valid pair. */
function parsePair(input: string): Coordinates | null {
  const isLongitudeFirst = LONGITUDE_FIRST_PATTERN.test(input);
  const text = input.replace(LABEL_PATTERN, '').trim();
  const readings = [...text.matchAll(/[\s,;/]+/g)]
    .map((separator) => {
      const first = text.slice(0, separator.index);
      const second = text.slice(separator.index + separator[0].length);
      return isLongitudeFirst ? parseParts(second, first) : parseParts(first, second);
    })
    .filter(Boolean);
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

function parseLink(link: string): Coordinates | null {
  const decodedLink = link.replace(/%2C/gi, ',').replaceAll('%20', ' ');
  const match = LINK_COORDINATE_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? parseAxes(match[1], match[2]) : null;
}

export function containsLink(input: string): boolean {
  return LINK_PATTERN.test(input);
}

/** Reads a typed or pasted pair of coordinates, or a maps link that contains one. Null if unreadable or ambiguous. */
export function parseTypedCoordinates(input: string): Coordinates | null {
  return containsLink(input) ? parseLink(input) : parsePair(input);
}

/** "53.48080, -2.24260". Five decimals are about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

import type { Position } from '../values/position';
import { parseCoordinatePair } from './coordinate-pair';

const LINK_PATTERN = /https?:\/\/|\bgeo:|\w\.[a-z]{2,5}\/\S/i;

// The groups of each pattern hold a pair of coordinates. An earlier pattern takes precedence.
const PIN_PATTERNS = [
  // Google Maps lists the places viewed earlier before the selected one.
  /!3d([-\d.]+)!4d([-\d.]+)(?!.*!3d)/,
  /[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?([^&#(]+)/,
  /\/(?:place|search)\/([^/?]+)/,
  // The destination of a route is its last stop.
  /\/dir\/.*\/([^/]+)\/@/,
  /[?&]ll=([^&#]+)/,
  /[?&]mlat=([-\d.]+)&mlon=([-\d.]+)/,
  // "geo:0,0?q=…" has no position of its own.
  /\bgeo:(?!0,0\?)([-\d.]+),([-\d.]+)/i,
];
const CAMERA_PATTERNS = [
  /@([-\d.]+),([-\d.]+)/,
  /[?&](?:center|cp)=([-\d.]+)[,~]([-\d.]+)/,
  /#map=[\d.]+\/([-\d.]+)\/([-\d.]+)/,
];

interface LinkedPosition {
  position: Position;
  /** The link has no pin, and `position` is the center of its map. */
  isCamera: boolean;
}

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A link that was cut off inside an escape sequence can still hold its coordinates.
    return link;
  }
}

function findPosition(text: string, patterns: RegExp[]): Position | null {
  const pairTexts = patterns.flatMap((pattern) => pattern.exec(text)?.slice(1).join(' ') ?? []);
  return pairTexts.map(parseCoordinatePair).find((position) => position !== null) ?? null;
}

/** Reads the text of `link` only. A short link has no coordinates, and gives null. */
export function parseMapLink(link: string): LinkedPosition | null {
  const text = decodeLink(link);
  const pinPosition = findPosition(text, PIN_PATTERNS);
  const position = pinPosition ?? findPosition(text, CAMERA_PATTERNS);
  return position && { position, isCamera: pinPosition === null };
}

/** A signature is SVG path data in these coordinates: each stroke is one M command followed by L commands. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 };
export const SIGNATURE_PATH_PATTERN = /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/;
/** About 2,000 points. */
export const MAX_SIGNATURE_PATH_LENGTH = 16_000;

export interface Point {
  x: number;
  y: number;
}

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(maximum, Math.max(0, Math.round(value)));
}

function formatPoint({ x, y }: Point): string {
  return `${clampCoordinate(x, SIGNATURE_VIEW_BOX.width)} ${clampCoordinate(y, SIGNATURE_VIEW_BOX.height)}`;
}

/** Ignores `commands` if they repeat the end of `path` or would exceed the length limit. */
function appendCommands(path: string, commands: string): string {
  const isIgnored = path.endsWith(commands) || path.length + commands.length > MAX_SIGNATURE_PATH_LENGTH;
  return isIgnored ? path : path + commands;
}

/** The stroke starts with a line of zero length, so that a tap draws a dot. */
export function startStroke(path: string, point: Point): string {
  return appendCommands(path, `M${formatPoint(point)}L${formatPoint(point)}`);
}

export function extendStroke(path: string, point: Point): string {
  return path === '' ? startStroke(path, point) : appendCommands(path, `L${formatPoint(point)}`);
}

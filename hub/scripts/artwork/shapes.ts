import {readIconShapes, STROKE_ATTRIBUTES} from '../icons';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
  fill: string;
  /** By default, the short sides are semicircles. */
  radius?: number;
  opacity?: number;
}

export function drawDocument(viewBox: string, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes.join('')}</svg>`;
}

export function drawRectangle({
  x,
  y,
  width,
  height,
  fill,
  radius = Math.min(width, height) / 2,
  opacity = 1,
}: Rectangle): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawIcon(
  iconName: string,
  color: string,
  center: Point,
  size: number,
): string {
  const transform = `translate(${center.x - size / 2} ${center.y - size / 2}) scale(${size / 24})`;
  return `<g transform="${transform}" ${STROKE_ATTRIBUTES} stroke="${color}" stroke-width="2">${readIconShapes(iconName)}</g>`;
}

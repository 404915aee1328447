import type {FillName} from '../../theme/colors';

/** An outlined path on a 120-point grid. */
export interface Shape {
  path: string;
  fill?: FillName;
  stroke?: FillName;
  strokeWidth?: number;
}

export interface Drawing {
  backdrop: FillName;
  shapes: Shape[];
}

export function drawPath(path: string, fill?: FillName): Shape {
  return {path, fill};
}

export function drawCircle(x: number, y: number, radius: number, fill: FillName): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return {path: `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`, fill};
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: FillName,
): Shape {
  const corner = `a${radius} ${radius} 0 0 1`;
  const edgeX = width - 2 * radius;
  const edgeY = height - 2 * radius;
  const path = [
    `M${x + radius} ${y}`,
    `h${edgeX}${corner} ${radius} ${radius}`,
    `v${edgeY}${corner} ${-radius} ${radius}`,
    `h${-edgeX}${corner} ${-radius} ${-radius}`,
    `v${-edgeY}${corner} ${radius} ${-radius}z`,
  ].join('');
  return {path, fill};
}

/** Draws a smiling head of `radius` centered on (`x`, `y`), over shoulders that end at `bottom`. */
export function drawPerson(
  x: number,
  y: number,
  radius: number,
  bottom: number,
  shirt: FillName,
): Shape[] {
  const halfWidth = radius * 1.6;
  const shoulderY = y + radius + 2 + halfWidth;
  const eyeOffset = radius * 0.36;
  return [
    drawPath(
      `M${x - halfWidth} ${bottom}V${shoulderY}a${halfWidth} ${halfWidth} 0 0 1 ${2 * halfWidth} 0V${bottom}z`,
      shirt,
    ),
    drawCircle(x, y, radius, 'white'),
    drawPath(
      `M${x - eyeOffset} ${y - 1.5}v1M${x + eyeOffset} ${y - 1.5}v1M${x - eyeOffset} ${y + radius * 0.4}q${eyeOffset} ${eyeOffset * 0.8} ${2 * eyeOffset} 0`,
    ),
  ];
}

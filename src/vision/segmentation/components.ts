import type { Point, Rect, Size } from '@/domain/types';

export interface Mask extends Size {
  /** 0 or 1 for each pixel, row by row. */
  bits: Uint8Array;
}

/** The set pixels from `left` up to but not including `right` in one row. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

export interface Circle extends Point {
  radius: number;
}

export interface Component {
  runs: Run[];
  area: number;
  center: Point;
  bounds: Rect;
}

function createComponent(runs: Run[]): Component {
  let [area, sumX, sumY] = [0, 0, 0];
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, 0, 0];
  for (const { y, left, right } of runs) {
    area += right - left;
    sumX += ((right - left) * (left + right)) / 2;
    sumY += (right - left) * (y + 0.5);
    if (left < minX) minX = left;
    if (right > maxX) maxX = right;
    if (y < minY) minY = y;
    if (y >= maxY) maxY = y + 1;
  }
  return {
    runs,
    area,
    center: { x: sumX / area, y: sumY / area },
    bounds: { x: minX, y: minY, width: maxX - minX, height: maxY - minY },
  };
}

/** Clears the run that contains pixel (x, y), and returns it. */
function extractRun({ width, bits }: Mask, x: number, y: number): Run {
  const rowOffset = y * width;
  let left = x;
  let right = x + 1;
  while (left > 0 && bits[rowOffset + left - 1]) left -= 1;
  while (right < width && bits[rowOffset + right]) right += 1;
  bits.fill(0, rowOffset + left, rowOffset + right);
  return { y, left, right };
}

/** Scanline flood fill: clears the runs connected to the pixel at `offset`, and returns them. */
function extractConnectedRuns(mask: Mask, offset: number): Run[] {
  const { width, height, bits } = mask;
  const runs = [extractRun(mask, offset % width, Math.floor(offset / width))];
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x += 1) {
      if (y > 0 && bits[(y - 1) * width + x]) runs.push(extractRun(mask, x, y - 1));
      if (y < height - 1 && bits[(y + 1) * width + x]) runs.push(extractRun(mask, x, y + 1));
    }
  }
  return runs;
}

/** The 4-connected components of at least `minArea` pixels. */
export function findComponents(mask: Mask, minArea: number): Component[] {
  const remaining = { ...mask, bits: mask.bits.slice() };
  const components: Component[] = [];
  for (
    let offset = remaining.bits.indexOf(1);
    offset >= 0;
    offset = remaining.bits.indexOf(1, offset)
  ) {
    const runs = extractConnectedRuns(remaining, offset);
    if (runs.reduce((area, { left, right }) => area + right - left, 0) >= minArea) {
      components.push(createComponent(runs));
    }
  }
  return components;
}

export function getCircle({ center, bounds }: Component): Circle {
  return { ...center, radius: (bounds.width + bounds.height) / 4 };
}

export function scaleCircle({ x, y, radius }: Circle, scale: number): Circle {
  return { x: x * scale, y: y * scale, radius: radius * scale };
}

/** Divides the component's coordinates by the integer `step`. */
export function subsampleComponent({ runs }: Component, step: number): Component {
  return createComponent(
    runs.map(({ y, left, right }) => ({
      y: Math.floor(y / step),
      left: Math.floor(left / step),
      right: Math.ceil(right / step),
    })),
  );
}

import {
  type Circle,
  type Component,
  findComponents,
  getCircle,
  type Mask,
  scaleCircle,
  subsampleComponent,
} from './components';

/** Two holds touch if their junction is narrower than this fraction of the thinner one. */
const MAX_JUNCTION_RATIO = 0.55;
/** In pixels. A thinner part is noise in the outline. */
const MIN_PART_RADIUS = 3;
/** As fractions of the radius of the thickest part. Above MAX_JUNCTION_RATIO, no part is left. */
const EROSION_LEVELS = [0.3, 0.5];
/** A component with larger bounds is subsampled, since erosion takes time for each pixel. */
const MAX_MASK_AREA = 128 * 128;

/** The component in its own mask with a one-pixel border, with bolt holes and chalk filled in. */
function createFilledMask({ runs, bounds }: Component): Mask {
  const width = bounds.width + 2;
  const height = bounds.height + 2;
  const background = new Uint8Array(width * height).fill(1);
  for (const { y, left, right } of runs) {
    const rowOffset = (y - bounds.y + 1) * width - bounds.x + 1;
    background.fill(0, rowOffset + left, rowOffset + right);
  }
  const [outside] = findComponents({ width, height, bits: background }, 1);
  const bits = new Uint8Array(width * height).fill(1);
  for (const { y, left, right } of outside.runs) bits.fill(0, y * width + left, y * width + right);
  return { width, height, bits };
}

/** The 3-4 chamfer distance from each pixel to the outside, in thirds of a pixel. */
function getEdgeDistances({ width, bits }: Mask): Uint16Array {
  const distances = new Uint16Array(bits.length);
  for (let offset = 0; offset < bits.length; offset += 1) {
    if (!bits[offset]) continue;
    const above = offset - width;
    distances[offset] = Math.min(
      distances[offset - 1] + 3,
      distances[above] + 3,
      distances[above - 1] + 4,
      distances[above + 1] + 4,
    );
  }
  for (let offset = bits.length - 1; offset >= 0; offset -= 1) {
    if (!bits[offset]) continue;
    const below = offset + width;
    distances[offset] = Math.min(
      distances[offset],
      distances[offset + 1] + 3,
      distances[below] + 3,
      distances[below - 1] + 4,
      distances[below + 1] + 4,
    );
  }
  return distances;
}

function getMaxValue(values: Uint16Array, width: number, { runs }: Component): number {
  return Math.max(
    ...runs.map(({ y, left, right }) =>
      Math.max(...values.subarray(y * width + left, y * width + right)),
    ),
  );
}

/** What is left of each hold after `erosion` is taken off the outline, grown back to a circle. */
function findParts({ width, height }: Mask, distances: Uint16Array, erosion: number): Circle[] {
  const bits = new Uint8Array(distances.length);
  for (let offset = 0; offset < distances.length; offset += 1) {
    if (distances[offset] > erosion) bits[offset] = 1;
  }
  const minThickness = Math.max(erosion / MAX_JUNCTION_RATIO, 3 * MIN_PART_RADIUS);
  return findComponents({ width, height, bits }, 1)
    .filter((core) => getMaxValue(distances, width, core) >= minThickness)
    .map((core) => ({ ...core.center, radius: getCircle(core).radius + erosion / 3 }));
}

/** The parts at the level of erosion that gives the most. */
function separateParts(component: Component): Circle[] {
  const { bounds } = component;
  const mask = createFilledMask(component);
  const distances = getEdgeDistances(mask);
  const maxDistance = distances.reduce((max, distance) => (distance > max ? distance : max));
  if (maxDistance < 3 * MIN_PART_RADIUS) return [];
  const [parts] = EROSION_LEVELS.map((level) =>
    findParts(mask, distances, level * maxDistance),
  ).sort((a, b) => b.length - a.length);
  return parts.map((part) => ({ ...part, x: part.x + bounds.x - 1, y: part.y + bounds.y - 1 }));
}

/** One circle for each hold in the component. Erosion separates adjacent holds. */
export function splitComponent(component: Component): Circle[] {
  const { width, height } = component.bounds;
  const step = Math.ceil(Math.sqrt((width * height) / MAX_MASK_AREA));
  const parts = separateParts(subsampleComponent(component, step));
  return parts.length < 2 ? [getCircle(component)] : parts.map((part) => scaleCircle(part, step));
}

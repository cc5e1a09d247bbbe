import { createImageIndexer } from '../indexedImage';

export const PLYWOOD = [190, 160, 120];
export const RED = [200, 30, 40];
export const BLUE = [20, 100, 210];
export const IMAGE_SIZE = { width: 200, height: 200 };

/** Each disc is [x, y, radius, [red, green, blue]]; later discs cover earlier ones. */
export function createWallImage(discs, getWallColor = (_x, _y) => PLYWOOD, size = IMAGE_SIZE) {
  const { width, height } = size;
  const bytes = new Uint8Array(width * height * 4);
  for (let offset = 0; offset < width * height; offset += 1) {
    const [x, y] = [offset % width, Math.floor(offset / width)];
    const disc = discs.findLast(
      ([centerX, centerY, radius]) => Math.hypot(x + 0.5 - centerX, y + 0.5 - centerY) <= radius,
    );
    bytes.set(disc?.[3] ?? getWallColor(x, y), offset * 4);
  }
  const { image, addRows } = createImageIndexer(size);
  addRows(bytes, 0);
  return image;
}

/** `#` is a set pixel. */
export function createMask(...rows) {
  return {
    width: rows[0].length,
    height: rows.length,
    bits: Uint8Array.from(rows.join(''), (character) => Number(character === '#')),
  };
}

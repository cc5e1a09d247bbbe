export const LOCATION = '+48.4046+002.6921/';

export function buildBox(type: string, ...contents: (Buffer | string)[]) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

export function buildMovieHeader(durationMs: number) {
  const fields = Buffer.alloc(100);
  fields.writeUInt32BE(600, 12);
  fields.writeUInt32BE(durationMs * 0.6, 16);
  return buildBox('mvhd', fields);
}

/** The boxes of a 75-second MP4 with a location. It has no frames. */
export function buildVideoFile(brand = 'isom') {
  return Buffer.concat([
    buildBox('ftyp', brand),
    buildBox('mdat', 'samples'),
    buildBox('moov', buildMovieHeader(75_000), buildBox('udta', buildBox('loci', LOCATION))),
  ]);
}

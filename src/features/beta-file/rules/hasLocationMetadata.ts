/** One character a byte. Each is long enough not to occur in compressed pixels by chance. */
const LOCATION_SIGNATURES = [
  // EXIF's GPSInfo entry (tag 0x8825, one LONG or IFD), big-endian and little-endian.
  '\x88\x25\x00\x04\x00\x00\x00\x01',
  '\x88\x25\x00\x0d\x00\x00\x00\x01',
  '\x25\x88\x04\x00\x01\x00\x00\x00',
  '\x25\x88\x0d\x00\x01\x00\x00\x00',
  // XMP properties, such as exif:GPSLatitude, Iptc4xmpCore:Location and photoshop:City.
  'Latitude',
  ':Location',
  'photoshop:City',
  // A PNG text chunk with compressed EXIF or XMP, which cannot be searched.
  'Raw profile type',
  'XML:com.adobe.xmp\x00\x01',
].map((signature) => Array.from(signature, (character) => character.charCodeAt(0)));

function includesSequence(bytes: Uint8Array, sequence: number[]): boolean {
  let offset = bytes.indexOf(sequence[0]);
  while (offset >= 0) {
    let matchLength = 1;
    while (matchLength < sequence.length && bytes[offset + matchLength] === sequence[matchLength]) {
      matchLength += 1;
    }
    if (matchLength === sequence.length) return true;
    offset = bytes.indexOf(sequence[0], offset + 1);
  }
  return false;
}

/** JPEG, PNG, WebP and HEIC all embed EXIF and XMP verbatim, so one search covers them. */
export function hasLocationMetadata(imageBytes: Uint8Array): boolean {
  return LOCATION_SIGNATURES.some((signature) => includesSequence(imageBytes, signature));
}

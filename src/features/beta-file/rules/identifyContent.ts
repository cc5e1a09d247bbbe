import type { FileProblemCode } from './BetaFileError';

export const SIGNATURE_BYTE_COUNT = 12;

const SIGNATURES: [RegExp, FileProblemCode][] = [
  [/^$/, 'empty'],
  [/^PK\x03\x04/, 'truncated'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei|mif1|avif))/s, 'photo'],
  [/^.{4}ftyp(?!M4A)/s, 'video'],
];

/** What a file with no zip directory is, by its first bytes. */
export function identifyContent(firstBytes: Uint8Array): FileProblemCode {
  const text = String.fromCharCode(...firstBytes);
  return SIGNATURES.find(([pattern]) => pattern.test(text))?.[1] ?? 'notZip';
}

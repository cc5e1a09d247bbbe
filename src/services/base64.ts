import { strFromU8 } from 'fflate';

export function encodeBase64(bytes: Uint8Array): string {
  const isLatin1 = true;
  return btoa(strFromU8(bytes, isLatin1));
}

export function toJpegDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
}

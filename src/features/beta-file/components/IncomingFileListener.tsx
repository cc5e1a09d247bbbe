export function IncomingFileListener(): null {
  return null;
}

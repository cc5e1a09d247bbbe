export function MediaViewerScreen(): null {
  return null;
}

export interface VideoPlayerProps {
  uri: string;
  /** Called if the file cannot be decoded. */
  onError: () => void;
}

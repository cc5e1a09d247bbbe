import type { EncodedPacketSink } from 'mediabunny';

import type { Size } from '@/domain/types';

import { withFile } from './fileHandles';
import type { FileStore } from './FileStore';

export interface VideoTrack {
  /** In pixels, after the track's rotation. */
  size: Size;
  /** The start of each frame in whole milliseconds, ascending. A phone varies their spacing. */
  frameTimesMs: number[];
}

async function readFrameTimes(sink: EncodedPacketSink): Promise<number[]> {
  const options = { metadataOnly: true };
  const timesMs = new Set<number>();
  let packet = await sink.getFirstPacket(options);
  while (packet) {
    // The frames that an edit list trims from the start have negative timestamps.
    timesMs.add(Math.max(0, Math.round(packet.timestamp * 1000)));
    packet = await sink.getNextPacket(packet, options);
  }
  // Packets are in decoding order.
  return [...timesMs].sort((a, b) => a - b);
}

/** Reads the index of a video file. Rejects if the file is missing or has no video track. */
export async function readVideoTrack(files: FileStore, path: string): Promise<VideoTrack> {
  // Imported here, so that starting the app does not evaluate it.
  const { CustomSource, EncodedPacketSink, Input, MATROSKA, MP4, QTFF, WEBM } =
    await import('mediabunny');

  return withFile(files.openForReading(path), async (file) => {
    const source = new CustomSource({
      getSize: () => file.size,
      read: (start, end) => file.read(start, end - start),
    });
    const input = new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM] });
    try {
      const track = await input.getPrimaryVideoTrack();
      const frameTimesMs = track ? await readFrameTimes(new EncodedPacketSink(track)) : [];
      if (!track || frameTimesMs.length === 0) {
        throw new Error(`path ${path} has no video frames`);
      }
      return {
        size: { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() },
        frameTimesMs,
      };
    } finally {
      input.dispose();
    }
  });
}

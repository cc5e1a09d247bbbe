import { BetaFileError } from './BetaFileError';
import { MANIFEST_NAME } from './manifestSchema';
import type { ZipEntry } from '../zip/readZipDirectory';

export interface EntryIndex {
  manifestEntry: ZipEntry;
  /** `path` is relative to the manifest's directory. */
  findEntry: (path: string) => ZipEntry | undefined;
}

/** Zip tools differ in separators, leading `./` and Unicode normalisation. */
function splitPath(path: string): string[] {
  return path
    .normalize('NFC')
    .split(/[/\\]/)
    .filter((segment) => segment !== '' && segment !== '.');
}

/** Finds the climb in an archive, which may have been zipped again inside a directory. */
export function indexEntries(entries: ZipEntry[]): EntryIndex {
  const paths = entries.map((entry) => ({ entry, segments: splitPath(entry.name) }));
  const [manifest, nextManifest] = paths
    .filter(({ segments }) => segments.at(-1) === MANIFEST_NAME && !segments.includes('__MACOSX'))
    .sort((a, b) => a.segments.length - b.segments.length);
  if (!manifest) {
    const hasBetaFiles = entries.some(({ name }) => name.toLowerCase().endsWith('.beta'));
    throw new BetaFileError({ code: hasBetaFiles ? 'zippedBackup' : 'manifestMissing' });
  }
  if (nextManifest?.segments.length === manifest.segments.length) {
    throw new BetaFileError({ code: 'manifestAmbiguous' });
  }

  const rootSegments = manifest.segments.slice(0, -1);
  const entriesByPath = new Map(paths.map(({ entry, segments }) => [segments.join('/'), entry]));
  return {
    manifestEntry: manifest.entry,
    findEntry: (path) => entriesByPath.get([...rootSegments, ...splitPath(path)].join('/')),
  };
}

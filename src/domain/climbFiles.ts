import type { DetailPhoto, MediaItem, MediaKind } from './types';

export type FileKind = Exclude<MediaKind, 'link'>;

/** iOS picks a decoder by extension. The first of each list replaces any that is not listed. */
export const FILE_EXTENSIONS: Record<FileKind, string[]> = {
  photo: ['jpg', 'jpeg', 'png', 'webp', 'gif', 'heic'],
  video: ['mp4', 'mov', 'm4v', '3gp', 'webm', 'mkv'],
  voice: ['m4a', 'mp4', 'aac', 'mp3', 'wav', 'caf', '3gp', 'ogg', 'webm'],
};

export interface ClimbFile {
  /** A FileStore path. */
  path: string;
  kind: FileKind;
}

/** The fields of a climb that refer to files. */
export interface FileReferences {
  photoUri: string | null;
  detailPhotos: Pick<DetailPhoto, 'uri'>[];
  media: Pick<MediaItem, 'kind' | 'uri'>[];
}

/** Replaces each file's path. The startup scan deletes any file that this does not visit. */
export function mapFilePaths<References extends FileReferences>(
  climb: References,
  getPath: (file: ClimbFile) => string,
): References {
  return {
    ...climb,
    photoUri: climb.photoUri && getPath({ path: climb.photoUri, kind: 'photo' }),
    media: climb.media.map((item) =>
      item.kind === 'link' ? item : { ...item, uri: getPath({ path: item.uri, kind: item.kind }) },
    ),
    detailPhotos: climb.detailPhotos.map((photo) => ({
      ...photo,
      uri: getPath({ path: photo.uri, kind: 'photo' }),
    })),
  };
}

/** Each file once, the wall photo first. */
export function listClimbFiles(climb: FileReferences): ClimbFile[] {
  const filesByPath = new Map<string, ClimbFile>();
  mapFilePaths(climb, (file) => {
    if (!filesByPath.has(file.path)) filesByPath.set(file.path, file);
    return file.path;
  });
  return [...filesByPath.values()];
}

export function listFilePaths(climb: FileReferences): string[] {
  return listClimbFiles(climb).map(({ path }) => path);
}

import { type ClimbFile, FILE_EXTENSIONS, listClimbFiles, mapFilePaths } from '@/domain/climbFiles';
import type { Climb } from '@/domain/types';

/** Always a constant of this module, so that no text from an archive ends up in a path. */
export function getExtension({ path, kind }: ClimbFile): string {
  const extensions = FILE_EXTENSIONS[kind];
  return (
    extensions.find((extension) => path.toLowerCase().endsWith(`.${extension}`)) ?? extensions[0]
  );
}

export interface RenamedFile extends ClimbFile {
  newPath: string;
}

/** Gives each of the climb's files the path that `createPath` returns. */
export function renameClimbFiles(
  climb: Climb,
  createPath: (file: ClimbFile, index: number) => string,
): { renamedClimb: Climb; renamedFiles: RenamedFile[] } {
  const renamedFiles = listClimbFiles(climb).map((file, index) => ({
    ...file,
    newPath: createPath(file, index),
  }));
  const newPaths = new Map(renamedFiles.map(({ path, newPath }) => [path, newPath]));

  function getNewPath({ path }: ClimbFile): string {
    const newPath = newPaths.get(path);
    if (!newPath) throw new Error(`path ${path} is not a file of climb ${climb.id}`);
    return newPath;
  }

  return { renamedClimb: mapFilePaths(climb, getNewPath), renamedFiles };
}

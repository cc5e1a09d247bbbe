import type { LimitName } from '@/domain/limits';

export type FileProblemCode =
  | 'empty'
  | 'photo'
  | 'video'
  | 'notZip'
  | 'zippedBackup'
  | 'truncated'
  | 'damaged'
  | 'crcMismatch'
  | 'sizeMismatch'
  | 'encrypted'
  | 'compressionUnsupported'
  | 'manifestMissing'
  | 'manifestAmbiguous'
  | 'manifestTooLarge'
  | 'manifestNotJson'
  | 'formatUnknown'
  | 'versionTooNew'
  | 'mediaTooLarge'
  | 'photoTooLarge';

export type FieldProblemCode =
  'invalidValue' | 'invalidLink' | 'duplicateKey' | 'danglingReference';

export type BetaFileProblem =
  | { code: FileProblemCode }
  /** `field` is a path in the manifest, such as `holds[3].x`. */
  | { code: FieldProblemCode; field: string }
  | { code: 'limitExceeded'; limitName: LimitName };

/** The content of a file is the reason that it cannot be imported. */
export class BetaFileError extends Error {
  constructor(
    readonly problem: BetaFileProblem,
    options?: ErrorOptions,
  ) {
    super(`The file was refused with problem ${JSON.stringify(problem)}`, options);
  }
}

import type { ReactElement } from 'react';

import { strings } from '@/strings';

import { Notice } from './Notice';
import { countClampedPoints, listExceededLimits, type MergeOptions } from '../merge/mergeClimbs';
import type { ImportPreview } from '../services/previewImport';

interface ImportNoticesProps {
  preview: ImportPreview;
  options: MergeOptions;
}

/** Every warning about the file. Those that prevent a merge come first. */
export function ImportNotices({ preview, options }: ImportNoticesProps): ReactElement {
  const { isWallPhotoMissing, missingMediaCount } = preview;
  const diff = preview.merge?.plan?.diff;
  const exceededLimits = diff ? listExceededLimits(diff, options) : [];
  const clampedCount = diff ? countClampedPoints(diff, options) : 0;
  const { merge, betaFile } = strings;
  return (
    <>
      {exceededLimits.map(({ limitName, count }) => (
        <Notice
          key={limitName}
          title={strings.errors.byLimit[limitName]}
          message={`${merge.overLimit(count)} ${limitName === 'betaCount' ? merge.untickBetas : merge.deleteSome}`}
        />
      ))}
      {preview.merge?.isAlignmentCertain === false && (
        <Notice message={diff ? merge.uncertain : merge.unaligned} />
      )}
      {clampedCount > 0 && <Notice message={merge.outsidePhoto(clampedCount)} />}
      {isWallPhotoMissing && <Notice message={betaFile.missingWallPhoto} />}
      {missingMediaCount > 0 && <Notice message={betaFile.missingMedia(missingMediaCount)} />}
    </>
  );
}

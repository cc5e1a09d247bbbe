import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui';
import type { PhotoAlignment } from '@/domain/types';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import { CheckboxRow } from './CheckboxRow';
import { ImportActions } from './ImportActions';
import { ImportNotices } from './ImportNotices';
import { ImportPreviewPanel } from './ImportPreviewPanel';
import { MergeDetails } from './MergeDetails';
import { MergeHeading } from './MergeHeading';
import { TargetClimbSheet } from './TargetClimbSheet';
import { WallAligner } from './WallAligner';
import type { ImportCommands } from '../hooks/useFileImport';
import { useMergeOptions } from '../hooks/useMergeOptions';
import { IDENTITY_ALIGNMENT } from '../merge/canvasAlignment';
import { listExceededLimits } from '../merge/mergeClimbs';
import { isMergeEmpty } from '../services/mergeArchive';
import { type ImportPreview, previewMergedWall } from '../services/previewImport';

interface ImportFormProps {
  preview: ImportPreview;
  commands: ImportCommands;
  /** Takes the place of the buttons while a task runs. */
  progress: ReactElement | null;
}

/** The preview of one file, with every way to import it. */
export function ImportForm({ preview, commands, progress }: ImportFormProps): ReactElement {
  const { climb, relatedClimbs, merge } = preview;
  const plan = merge?.plan;
  const { services, climbListStore } = useRuntime();
  const allClimbs = useStore(climbListStore, (state) => state.summaries);
  const [openPanel, setOpenPanel] = useState<'targets' | 'alignment' | null>(null);
  const [options, changeOptions] = useMergeOptions(plan?.diff);
  const closePanel = (): void => setOpenPanel(null);
  usePreventRemove(openPanel === 'alignment', closePanel);
  const wallClimb = useMemo(
    () => (plan ? previewMergedWall(preview, plan.diff, services.createId) : preview.climb),
    [plan, preview, services],
  );

  const photoPath = merge?.local.photoUri ?? climb.photoUri;
  if (merge && photoPath && openPanel === 'alignment') {
    const applyAlignment = (alignment: PhotoAlignment): Promise<void> =>
      commands.chooseTarget(merge.local.id, alignment).then(closePanel);
    return (
      <WallAligner
        mergePreview={merge}
        incoming={climb}
        photoPath={photoPath}
        onApply={applyAlignment}
      />
    );
  }

  const targetClimbs = relatedClimbs.length > 0 ? relatedClimbs : allClimbs;
  const hasOtherTarget = targetClimbs.some(({ id }) => id !== merge?.local.id);
  const showTargets = hasOtherTarget && !progress ? () => setOpenPanel('targets') : undefined;
  const attemptCount = (plan?.diff.additions ?? climb).attempts.length;
  const alignButton = photoPath !== null && (
    <Button
      variant={plan ? 'text' : 'primary'}
      label={strings.merge.alignByHand}
      disabled={progress !== null}
      onPress={() => setOpenPanel('alignment')}
    />
  );
  const mergeButton = plan && (
    <Button
      label={strings.merge.addToMine}
      disabled={isMergeEmpty(plan, options) || listExceededLimits(plan.diff, options).length > 0}
      onPress={() => commands.startMerge(plan, options)}
    />
  );
  const buttons = (
    <>
      {merge && (mergeButton ?? alignButton)}
      <ImportActions
        preview={preview}
        onImport={(resolution) => commands.startImport(resolution, options.includesAttempts)}
        onChooseTarget={showTargets}
      />
    </>
  );

  return (
    <>
      <ImportPreviewPanel
        preview={preview}
        wallClimb={wallClimb}
        notices={<ImportNotices preview={preview} options={options} />}
        footer={progress ?? buttons}
      >
        {merge && (
          <MergeHeading
            targetName={merge.local.name}
            isSameClimb={merge.local.id === climb.id}
            onChangeTarget={showTargets}
          />
        )}
        {plan && <MergeDetails plan={plan} options={options} onChange={changeOptions} />}
        {attemptCount > 0 && (
          <CheckboxRow
            title={strings.betaFile.attemptCount(attemptCount)}
            subtitle={strings.betaFile.attemptsHint}
            isChecked={options.includesAttempts}
            onChange={(includesAttempts) => changeOptions({ includesAttempts })}
          />
        )}
        {plan && plan.diff.alignment !== IDENTITY_ALIGNMENT && alignButton}
      </ImportPreviewPanel>
      {openPanel === 'targets' && (
        <TargetClimbSheet
          climbs={targetClimbs}
          onChoose={commands.chooseTarget}
          onClose={closePanel}
        />
      )}
    </>
  );
}

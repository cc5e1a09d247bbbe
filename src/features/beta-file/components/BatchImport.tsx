import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, ScrollPage, TaskProgress, Text } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import type { SourceFile } from '@/services/SourceFile';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import { BatchMergeForm } from './BatchMergeForm';
import { ImportResultRow } from './ImportResultRow';
import { Notice } from './Notice';
import { useStagedTasks } from '../hooks/useStagedTasks';
import {
  importBatch,
  type ImportResult,
  mergeBatch,
  type MergeRequest,
} from '../services/importBatch';

type Phase = 'importing' | 'asking' | 'merging' | 'finished';

export function BatchImport({ sourceFiles }: { sourceFiles: SourceFile[] }): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const [results, setResults] = useState<ImportResult[]>([]);
  const [phase, setPhase] = useState<Phase>('importing');

  function putResult(result: ImportResult): void {
    setResults((list) => [
      ...list.filter(({ sourceFile }) => sourceFile !== result.sourceFile),
      result,
    ]);
  }

  async function finishPhase(operation: Promise<void>, nextPhase: Phase): Promise<void> {
    try {
      await operation;
    } finally {
      setPhase(nextPhase);
      // The list may have got the focus back before the last transaction.
      await runtime.climbListStore.getState().refreshClimbs();
    }
  }

  const task = useStagedTasks((batchDirectory, context) =>
    finishPhase(
      importBatch(runtime, { sourceFiles, batchDirectory }, putResult, context),
      'asking',
    ),
  );

  function startMerging(requests: MergeRequest[]): void {
    void task.runTask((context) => {
      setPhase('merging');
      return finishPhase(mergeBatch(runtime, requests, putResult, context), 'finished');
    });
  }

  const { betaFile } = strings;
  if (phase === 'importing' || task.isRunning) {
    const fileNumber = Math.min(results.length + 1, sourceFiles.length);
    const label =
      phase === 'importing'
        ? betaFile.importingFile(fileNumber, sourceFiles.length)
        : betaFile.importing;
    return (
      <ScrollPage>
        <TaskProgress label={label} task={task} />
      </ScrollPage>
    );
  }

  if (phase === 'asking' && results.some(({ status }) => status === 'skipped')) {
    return (
      <BatchMergeForm
        results={results}
        onMerge={startMerging}
        onSkip={() => setPhase('finished')}
      />
    );
  }

  const filterResults = (...statuses: ImportResult['status'][]): ImportResult[] =>
    results.filter(({ status }) => statuses.includes(status));
  const [added, merged, refused] = [
    filterResults('added'),
    filterResults('merged'),
    filterResults('refused'),
  ];
  const skipped = filterResults('skipped', 'unchanged', 'unaligned');
  const remainingCount = sourceFiles.length - results.length;
  return (
    <ScrollPage
      footer={<Button label={strings.common.done} onPress={() => navigation.popToTop()} />}
    >
      <Text role="heading" variant="title">
        {betaFile.batchSummary({
          added: added.length,
          merged: merged.length,
          skipped: skipped.length,
          refused: refused.length,
        })}
      </Text>
      {remainingCount > 0 && <Notice message={betaFile.batchStopped(remainingCount)} />}
      {skipped.length > 0 && (
        <Text variant="secondary" color="mutedText">
          {betaFile.skippedHint}
        </Text>
      )}
      {[...refused, ...skipped, ...merged, ...added].map((result, index) => (
        <ImportResultRow key={index} result={result} />
      ))}
    </ScrollPage>
  );
}

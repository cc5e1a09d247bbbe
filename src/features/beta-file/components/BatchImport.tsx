import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button, ScrollPage, TaskProgress, Text, useLongTask } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import type { SourceFile } from '@/services/SourceFile';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import { ImportResultRow } from './ImportResultRow';
import { Notice } from './Notice';
import { importBatch, type ImportResult } from '../services/importBatch';

export function BatchImport({ sourceFiles }: { sourceFiles: SourceFile[] }): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const task = useLongTask();
  const [results, setResults] = useState<ImportResult[]>([]);
  const [isFinished, setIsFinished] = useState(false);

  const startImport = useEffectEvent(() =>
    task.runTask(async (context) => {
      const addResult = (result: ImportResult): void => setResults((list) => [...list, result]);
      try {
        await importBatch(runtime, sourceFiles, addResult, context);
      } finally {
        setIsFinished(true);
        // The list may have got the focus back before the last transaction.
        await runtime.climbListStore.getState().refreshClimbs();
      }
    }),
  );
  useEffect(() => void startImport(), []);

  const betaFileStrings = strings.betaFile;
  const added = results.filter(({ status }) => status === 'added');
  const skipped = results.filter(({ status }) => status === 'skipped');
  const refused = results.filter(({ status }) => status === 'refused');
  const remainingCount = sourceFiles.length - results.length;
  const fileNumber = Math.min(results.length + 1, sourceFiles.length);

  if (!isFinished) {
    return (
      <ScrollPage>
        <TaskProgress
          label={betaFileStrings.importingFile(fileNumber, sourceFiles.length)}
          task={task}
        />
      </ScrollPage>
    );
  }

  return (
    <ScrollPage
      footer={<Button label={strings.common.done} onPress={() => navigation.popToTop()} />}
    >
      <Text role="heading" variant="title">
        {betaFileStrings.batchSummary(added.length, skipped.length, refused.length)}
      </Text>
      {remainingCount > 0 && <Notice message={betaFileStrings.batchStopped(remainingCount)} />}
      {skipped.length > 0 && (
        <Text variant="secondary" color="mutedText">
          {betaFileStrings.skippedHint}
        </Text>
      )}
      {[...refused, ...skipped, ...added].map((result, index) => (
        <ImportResultRow key={index} result={result} />
      ))}
    </ScrollPage>
  );
}

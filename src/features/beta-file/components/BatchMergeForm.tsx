import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, ListRow, ScrollPage, Text } from '@/components/ui';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';
import { spacing } from '@/theme';

import { SenderField } from './SenderField';
import { listContentCounts } from '../rules/describeClimb';
import type { ImportResult, MergeRequest } from '../services/importBatch';

interface BatchMergeFormProps {
  results: ImportResult[];
  onMerge: (requests: MergeRequest[]) => void;
  onSkip: () => void;
}

/** A backup has one file per climb, so several files of one climb come from different senders. */
function findRepeatedClimbIds(results: ImportResult[]): Set<string> {
  const climbIds = results.flatMap((result) => (result.status === 'refused' ? [] : result.climbId));
  return new Set(climbIds.filter((id, index) => climbIds.indexOf(id) !== index));
}

function listRequests(results: ImportResult[], repeatedClimbIds: Set<string>): MergeRequest[] {
  return results.flatMap((result) =>
    result.status === 'skipped' ||
    (result.status === 'added' && repeatedClimbIds.has(result.climbId))
      ? { ...result, senderName: '' }
      : [],
  );
}

function describeFile(request: MergeRequest): string {
  const details =
    request.status === 'added'
      ? [strings.betaFile.results.added]
      : listContentCounts(request.archive.climb);
  return joinDetails([request.sourceFile.name, ...details]);
}

/** Lists the files of climbs that are already stored, and asks whether to merge them. */
export function BatchMergeForm({ results, onMerge, onSkip }: BatchMergeFormProps): ReactElement {
  const repeatedClimbIds = findRepeatedClimbIds(results);
  const [requests, setRequests] = useState(() => listRequests(results, repeatedClimbIds));
  const skippedCount = results.filter(({ status }) => status === 'skipped').length;
  const { betaFile, merge } = strings;

  function setSenderName(request: MergeRequest, senderName: string): void {
    setRequests(requests.map((other) => (other === request ? { ...other, senderName } : other)));
  }

  const buttons = (
    <ButtonRow>
      <Button variant="secondary" label={betaFile.skip} onPress={onSkip} />
      <Button label={merge.addToMine} onPress={() => onMerge(requests)} />
    </ButtonRow>
  );
  return (
    <ScrollPage footer={buttons}>
      <Text role="heading" variant="title">
        {betaFile.batchQuestion(skippedCount)}
      </Text>
      <Text color="mutedText">{`${merge.batchHint} ${merge.keepsMine}`}</Text>
      {requests.map((request, index) => (
        <View key={index}>
          <ListRow
            icon="document-outline"
            title={request.climbName}
            subtitle={describeFile(request)}
          />
          {repeatedClimbIds.has(request.climbId) && (
            <View style={styles.sender}>
              <SenderField
                senderName={request.senderName}
                onChange={(senderName) => setSenderName(request, senderName)}
              />
            </View>
          )}
        </View>
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  sender: { paddingLeft: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';

import { CheckboxRow } from './CheckboxRow';
import { SenderField } from './SenderField';
import type { MergeOptions } from '../merge/mergeClimbs';
import { listAdditionNames } from '../rules/describeDiff';
import type { MergePlan } from '../services/mergeArchive';

interface MergeDetailsProps {
  plan: MergePlan;
  options: MergeOptions;
  onChange: (changes: Partial<MergeOptions>) => void;
}

/** What a merge adds, with a tick on each beta. */
export function MergeDetails({ plan, options, onChange }: MergeDetailsProps): ReactElement {
  const { diff, restoredFiles } = plan;
  const { merge } = strings;
  const equalNames = diff.betas.flatMap(({ beta, status }) =>
    status === 'equal' ? beta.name : [],
  );
  const hasBetas = equalNames.length < diff.betas.length;
  const additionNames = listAdditionNames(diff);
  if (restoredFiles.length > 0) additionNames.push(merge.missingFileCount(restoredFiles.length));

  function setBetaChecked(betaId: string, isChecked: boolean): void {
    const otherIds = options.betaIds.filter((id) => id !== betaId);
    onChange({ betaIds: isChecked ? [...otherIds, betaId] : otherIds });
  }

  if (!hasBetas && additionNames.length === 0 && diff.additions.attempts.length === 0) {
    return <Text color="mutedText">{merge.nothingNew}</Text>;
  }

  return (
    <>
      {diff.betas.map(
        ({ beta, status }) =>
          status !== 'equal' && (
            <CheckboxRow
              key={beta.id}
              title={beta.name}
              subtitle={joinDetails([
                merge.betaStatuses[status],
                strings.climbing.moveCount(beta.moves.length),
              ])}
              isChecked={options.betaIds.includes(beta.id)}
              onChange={(isChecked) => setBetaChecked(beta.id, isChecked)}
            />
          ),
      )}
      {hasBetas && (
        <SenderField
          senderName={options.senderName}
          onChange={(senderName) => onChange({ senderName })}
        />
      )}
      {additionNames.length > 0 && <Text variant="label">{merge.alsoAdds(additionNames)}</Text>}
      <Text variant="secondary" color="mutedText">
        {equalNames.length > 0 && `${merge.alreadyHave(equalNames)} `}
        {merge.keepsMine}
      </Text>
    </>
  );
}

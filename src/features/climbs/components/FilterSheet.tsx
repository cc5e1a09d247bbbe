import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Sheet, Text } from '@/components/ui';
import { toggleValue } from '@/domain/collections';
import { type ClimbSummary, DISCIPLINES } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { listLocations } from '../rules/locations';
import { type ClimbFilters, STATUS_FILTERS } from '../rules/selectClimbs';

interface FilterSheetProps {
  summaries: ClimbSummary[];
  filters: ClimbFilters;
  matchCount: number;
  onChange: (filters: ClimbFilters) => void;
  onClose: () => void;
}

function ChipGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="label">{title}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** Each tap applies at once. */
export function FilterSheet({
  summaries,
  filters,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { statuses, disciplines, locationKeys, isArchived } = filters;
  const locations = listLocations(summaries);
  const { climbList, climbForm } = strings;

  function renderChip(
    label: string,
    isSelected: boolean,
    changes: Partial<ClimbFilters>,
  ): ReactElement {
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, ...changes })}
      />
    );
  }

  return (
    <Sheet
      title={climbList.filter}
      actions={<Button variant="text" label={climbList.showClimbs(matchCount)} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup title={climbList.status}>
        {STATUS_FILTERS.map((status) =>
          renderChip(strings.attempts.statuses[status], statuses.includes(status), {
            statuses: toggleValue(statuses, status),
          }),
        )}
        {renderChip(climbList.archivedTag, isArchived, { isArchived: !isArchived })}
      </ChipGroup>
      <ChipGroup title={climbForm.discipline}>
        {DISCIPLINES.map((discipline) =>
          renderChip(strings.climbing.disciplines[discipline], disciplines.includes(discipline), {
            disciplines: toggleValue(disciplines, discipline),
          }),
        )}
      </ChipGroup>
      {locations.length > 0 && (
        <ChipGroup title={climbForm.location}>
          {locations.map(({ key, name }) =>
            renderChip(name, locationKeys.includes(key), {
              locationKeys: toggleValue(locationKeys, key),
            }),
          )}
        </ChipGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

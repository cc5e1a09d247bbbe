import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip, IconButton, MenuSheet, Text } from '@/components/ui';
import type { ClimbSummary } from '@/domain/types';
import { strings } from '@/strings';
import { fonts, spacing } from '@/theme';

import { FilterSheet } from './FilterSheet';
import { countFilters, type ListCriteria, NO_FILTERS, SORT_ORDERS } from '../rules/selectClimbs';

interface FilterBarProps {
  summaries: ClimbSummary[];
  matchCount: number;
  criteria: ListCriteria;
  onChange: (criteria: ListCriteria) => void;
}

export function FilterBar({
  summaries,
  matchCount,
  criteria,
  onChange,
}: FilterBarProps): ReactElement {
  const [sheet, setSheet] = useState<'sort' | 'filter' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { filters, sortOrder } = criteria;
  const filterCount = countFilters(filters);
  const climbCount = summaries.filter(({ isArchived }) => isArchived === filters.isArchived).length;
  const { climbList, common } = strings;
  const sortName = climbList.sortOrders[sortOrder];

  function openSheet(name: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(name);
  }

  return (
    <View style={styles.bar}>
      <Text aria-live="polite" variant="secondary" color="mutedText" isCompact style={styles.count}>
        {climbList.matchCount(matchCount, climbCount)}
      </Text>
      <Chip
        role="button"
        icon="swap-vertical"
        label={sortOrder === 'lastEdited' ? climbList.sort : sortName}
        accessibilityLabel={common.labelledValue(climbList.sort, sortName)}
        isSelected={false}
        onPress={() => openSheet('sort')}
      />
      <Chip
        role="button"
        icon={filterCount > 0 ? undefined : 'funnel-outline'}
        label={climbList.filter}
        accessibilityLabel={climbList.filterLabel(filterCount)}
        badgeCount={filterCount}
        isSelected={filterCount > 0}
        onPress={() => openSheet('filter')}
      />
      {filterCount > 0 && (
        <IconButton
          icon="close-circle"
          label={climbList.clearFilters}
          onPress={() => onChange({ ...criteria, filters: NO_FILTERS })}
          style={styles.clearButton}
        />
      )}
      {sheet === 'sort' && (
        <MenuSheet
          title={climbList.sortTitle}
          actions={SORT_ORDERS.map((order) => ({
            icon: order === sortOrder ? 'radio-button-on' : 'radio-button-off',
            label: climbList.sortOrders[order],
            onPress: () => onChange({ ...criteria, sortOrder: order }),
          }))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filter' && (
        <FilterSheet
          summaries={summaries}
          filters={filters}
          matchCount={matchCount}
          onChange={(nextFilters) => onChange({ ...criteria, filters: nextFilters })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flexGrow: 1, flexShrink: 1, fontFamily: fonts.semiBold },
  clearButton: { marginHorizontal: -spacing.sm },
});

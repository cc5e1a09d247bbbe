import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';
import { type Theme, useStyles } from '@/theme';

const TABS = ['type', 'size', 'label', 'media'] as const;
export type HoldSheetTab = (typeof TABS)[number];

interface HoldSheetTabsProps {
  activeTab: HoldSheetTab;
  onSelect: (tab: HoldSheetTab) => void;
}

export function HoldSheetTabs({ activeTab, onSelect }: HoldSheetTabsProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === activeTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === activeTab && styles.activeTab]}
        >
          <Text variant="label" color={tab === activeTab ? 'text' : 'mutedText'} isCompact>
            {strings.wallEditor.holdTabs[tab]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tabs: { flex: 1, flexDirection: 'row' },
    tab: {
      flex: 1,
      maxWidth: 96,
      alignItems: 'center',
      justifyContent: 'center',
      borderBottomWidth: 2,
      borderColor: colors.border,
    },
    activeTab: { borderColor: colors.accent },
  });

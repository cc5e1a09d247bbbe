import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function Header({ title, subtitle, headerLeft, headerRight }: HeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.row}>
        {headerLeft ?? (
          <IconButton
            icon="chevron-back"
            variant="header"
            label={strings.common.back}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant={subtitle ? 'strong' : 'title'} color="onHeader" isCompact>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeaderMuted" isCompact>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerRight}
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { backgroundColor: colors.header },
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
    titles: { flex: 1, paddingHorizontal: spacing.xs },
  });

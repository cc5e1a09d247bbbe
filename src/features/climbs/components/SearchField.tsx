import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, IconButton } from '@/components/ui';
import { strings } from '@/strings';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type Theme,
  typography,
  useStyles,
  useTheme,
} from '@/theme';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={strings.climbList.search}
        placeholder={strings.climbList.search}
        placeholderTextColor={colors.mutedText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={strings.climbList.clearSearch}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      flexGrow: 1,
      paddingLeft: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      color: colors.text,
    },
  });

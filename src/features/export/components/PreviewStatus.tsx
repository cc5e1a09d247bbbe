import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';
import { spacing, useTheme } from '@/theme';

import type { PendingPreview } from '../hooks/usePreview';

export function PreviewStatus({ state }: { state: PendingPreview }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {state.status === 'loading' ? (
        <ActivityIndicator aria-label={strings.common.loading} color={colors.accent} />
      ) : (
        <Text role="alert" color="mutedText" style={styles.message}>
          {getErrorMessage(state.error, strings.exportScreen.previewFailed)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 240, justifyContent: 'center', padding: spacing.lg },
  message: { textAlign: 'center' },
});

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState, Text } from '@/components/ui';
import { strings } from '@/strings';
import { type Theme, useStyles } from '@/theme';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

/** Shows the technical cause too: with no telemetry, a screenshot is the only error report. */
export function FailureScreen({
  title,
  message,
  error,
  onRetry,
}: FailureScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button label={strings.common.retry} icon="refresh" onPress={onRetry} />
      </EmptyState>
      <Text selectable variant="caption" color="mutedText" numberOfLines={4} style={styles.cause}>
        {String(error)}
      </Text>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    cause: { margin: 16, textAlign: 'center' },
  });

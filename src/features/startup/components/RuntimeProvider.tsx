import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { AppServices } from '@/services/AppServices';
import { RuntimeContext } from '@/store/hooks';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';
import { darkColors } from '@/theme/colors';

import { FailureScreen } from './FailureScreen';
import { useStartup } from '../hooks/useStartup';

/** Renders its children once the database and the fonts are ready. */
export function RuntimeProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const { startup, retryStartup } = useStartup(services);
  if (startup.status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={strings.common.loading}
        color={darkColors.accent}
        style={styles.loading}
      />
    );
  }
  if (startup.status === 'failed') {
    const message = getErrorMessage(startup.error, strings.errors.startupMessage);
    return (
      <FailureScreen
        title={strings.errors.startupTitle}
        message={message}
        error={startup.error}
        onRetry={retryStartup}
      />
    );
  }
  return <RuntimeContext value={startup.runtime}>{children}</RuntimeContext>;
}

// The same colour as the splash screen, which this follows.
const styles = StyleSheet.create({ loading: { flex: 1, backgroundColor: darkColors.page } });

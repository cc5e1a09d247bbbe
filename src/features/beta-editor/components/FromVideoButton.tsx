import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, PermissionNotice, useAnalysisPicker } from '@/components/ui';
import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export function FromVideoButton({ climbId }: { climbId: string }): ReactElement {
  const { isBusy, deniedSource, pickMedia } = useAnalysisPicker({ type: 'betaFromVideo', climbId });
  if (deniedSource) {
    return <PermissionNotice message={strings.common.permissionDenied[deniedSource]} />;
  }
  return (
    <Button
      variant="secondary"
      icon="videocam-outline"
      label={strings.videoAnalysis.fromVideo}
      isBusy={isBusy}
      onPress={() => pickMedia('library')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, PermissionNotice, TaskProgress, Text } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { ExportController } from '../hooks/useExport';
import type { ExportFormat } from '../types';

interface ExportActionsProps {
  format: ExportFormat;
  controller: ExportController;
}

/** Export, then progress with Cancel, then Share and Save to device. */
export function ExportActions({ format, controller }: ExportActionsProps): ReactElement {
  const { task, startExport, file } = controller;
  const formatStrings = strings.exportScreen.formats[format];
  if (task.isRunning) return <TaskProgress label={formatStrings.running} task={task} />;
  if (!file) return <Button label={formatStrings.start} onPress={startExport} />;
  return (
    <>
      {file.isSaveDenied ? (
        <PermissionNotice message={strings.exportScreen.photoAccessDenied} />
      ) : (
        <View style={styles.status}>
          <Icon name="checkmark-circle" size={20} color="successText" />
          <Text role="alert" variant="label">
            {formatStrings.ready}
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="share-outline"
          label={strings.exportScreen.share}
          disabled={file.isBusy}
          onPress={file.shareFile}
          style={styles.button}
        />
        <Button
          icon="save-outline"
          label={strings.exportScreen.saveToDevice}
          disabled={file.isBusy}
          onPress={file.saveFile}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

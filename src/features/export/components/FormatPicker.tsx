import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, Text, Tile } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { EXPORT_FORMATS, type ExportFormat } from '../types';

export const FORMAT_ICONS: Record<ExportFormat, { idle: IconName; selected: IconName }> = {
  pdf: { idle: 'document-text-outline', selected: 'document-text' },
  video: { idle: 'videocam-outline', selected: 'videocam' },
  card: { idle: 'image-outline', selected: 'image' },
};

interface FormatPickerProps {
  selectedFormat: ExportFormat;
  moveCount: number;
  disabled: boolean;
  onSelect: (format: ExportFormat) => void;
}

export function FormatPicker({
  selectedFormat,
  moveCount,
  disabled,
  onSelect,
}: FormatPickerProps): ReactElement {
  const { formats, formatGroup } = strings.exportScreen;
  return (
    <>
      <View role="radiogroup" aria-label={formatGroup} style={styles.tiles}>
        {EXPORT_FORMATS.map((format) => (
          <Tile
            key={format}
            icon={FORMAT_ICONS[format][format === selectedFormat ? 'selected' : 'idle']}
            label={formats[format].name}
            isSelected={format === selectedFormat}
            disabled={disabled}
            onPress={() => onSelect(format)}
          />
        ))}
      </View>
      <Text variant="secondary" color="mutedText" style={styles.description}>
        {formats[selectedFormat].description(moveCount)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  description: { textAlign: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Tile } from '@/components/ui';
import { findLastEditedBeta } from '@/domain/edits/betas';
import { ShareClimbSheet } from '@/features/beta-file';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { ChipRow } from './ChipRow';
import { FORMAT_ICONS } from './FormatPicker';
import { isBetaEmpty } from '../rules/routeGeometry';
import { EXPORT_FORMATS, type ExportFormat } from '../types';

/** Every way to share the open climb: one beta in each export format, or the `.beta` file. */
export function ShareSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const climb = useOpenClimb();
  const betas = climb.betas.filter((beta) => !isBetaEmpty(beta));
  const [betaId, setBetaId] = useState(findLastEditedBeta({ ...climb, betas })?.id);
  const { formats, shareSheet } = strings.exportScreen;

  function openExport(format: ExportFormat): void {
    onClose();
    if (betaId) navigation.navigate('Export', { betaId, format });
  }

  return (
    <ShareClimbSheet onClose={onClose}>
      <View>
        <Text role="heading" variant="strong">
          {shareSheet.heading}
        </Text>
        <Text variant="secondary" color="mutedText">
          {betaId ? shareSheet.hint : shareSheet.noBeta}
        </Text>
      </View>
      {betas.length > 1 && (
        <ChipRow
          label={shareSheet.betaGroup}
          options={betas.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={betaId}
          onSelect={setBetaId}
        />
      )}
      <View style={styles.tiles}>
        {EXPORT_FORMATS.map((format) => (
          <Tile
            key={format}
            icon={FORMAT_ICONS[format].idle}
            label={formats[format].name}
            disabled={!betaId}
            onPress={() => openExport(format)}
          />
        ))}
      </View>
    </ShareClimbSheet>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.md } });

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, MenuSheet, Text, Touchable } from '@/components/ui';
import type { Beta } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

interface TopoBetaButtonProps {
  betas: Beta[];
  selectedBeta: Beta;
  onSelect: (betaId: string) => void;
}

/** Laid over the wall. It names the beta whose line is drawn, and offers the others. */
export function TopoBetaButton({
  betas,
  selectedBeta,
  onSelect,
}: TopoBetaButtonProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={strings.wall.lineOf(selectedBeta.name)}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <View style={styles.pill}>
          <Text variant="caption" color="onHeader" isCompact style={styles.name}>
            {strings.wall.lineOf(selectedBeta.name)}
          </Text>
          <Icon name="chevron-down" size={14} color="onHeader" />
        </View>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={strings.wall.shownLine}
          actions={betas.map(({ id, name }) => ({
            icon: id === selectedBeta.id ? 'radio-button-on' : 'radio-button-off',
            label: name,
            onPress: () => onSelect(id),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    left: spacing.sm,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: wallColors.overlay,
  },
  name: { flexShrink: 1 },
});

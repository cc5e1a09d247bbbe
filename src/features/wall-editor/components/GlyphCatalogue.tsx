import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphIcon } from '@/canvas';
import type { GlyphName } from '@/canvas/shapes/glyphs';
import { Text, Touchable } from '@/components/ui';
import { radii, type Theme, useStyles, useTheme } from '@/theme';

interface GlyphCatalogueProps<Name extends GlyphName> {
  label: string;
  names: readonly Name[];
  captions: Record<Name, string>;
  selectedName: Name;
  onSelect: (name: Name) => void;
}

/** Hold types or protection kinds, five to a row. */
export function GlyphCatalogue<Name extends GlyphName>({
  label,
  names,
  captions,
  selectedName,
  onSelect,
}: GlyphCatalogueProps<Name>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {names.map((name) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'onSelected' : 'text';
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={captions[name]}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.item, isSelected && styles.selected]}
          >
            <GlyphIcon
              name={name}
              size={26}
              foreground={colors[color]}
              background={isSelected ? colors.selected : colors.surface}
            />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {captions[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    item: {
      width: '19.9%',
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
    },
    selected: { backgroundColor: colors.selected },
  });

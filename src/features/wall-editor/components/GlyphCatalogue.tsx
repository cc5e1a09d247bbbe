import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphIcon } from '@/canvas';
import type { GlyphName } from '@/canvas/shapes/glyphs';
import { Text, Touchable, useStableCallback } from '@/components/ui';
import { HOLD_TYPES, type HoldType, PROTECTION_KINDS, type ProtectionKind } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles, useTheme } from '@/theme';

interface CatalogueProps<Name extends GlyphName> {
  selectedName: Name | null;
  onSelect: (name: Name) => void;
  /** Cancels the sheet's padding, so that captions fit on a small phone. */
  isInSheet?: boolean;
}

interface GlyphCatalogueProps<Name extends GlyphName> extends CatalogueProps<Name> {
  label: string;
  names: readonly Name[];
  captions: Record<Name, string>;
}

interface GlyphOptionProps {
  name: GlyphName;
  caption: string;
  isSelected: boolean;
  index: number;
  onSelect: (index: number) => void;
}

const GlyphOption = memo(function GlyphOption({
  name,
  caption,
  isSelected,
  index,
  onSelect,
}: GlyphOptionProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={caption}
      aria-checked={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.item, isSelected && styles.selected]}
    >
      <GlyphIcon
        name={name}
        size={26}
        foreground={colors[color]}
        background={isSelected ? colors.selected : colors.surface}
      />
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
});

function GlyphCatalogue<Name extends GlyphName>({
  label,
  names,
  captions,
  selectedName,
  onSelect,
  isInSheet,
}: GlyphCatalogueProps<Name>): ReactElement {
  const styles = useStyles(createStyles);
  const selectOption = useStableCallback((index: number) => onSelect(names[index]));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.grid, isInSheet && styles.gridInSheet]}
    >
      {names.map((name, index) => (
        <GlyphOption
          key={name}
          name={name}
          caption={captions[name]}
          isSelected={name === selectedName}
          index={index}
          onSelect={selectOption}
        />
      ))}
    </View>
  );
}

export function HoldTypeCatalogue(props: CatalogueProps<HoldType>): ReactElement {
  return (
    <GlyphCatalogue
      {...props}
      label={strings.wallEditor.holdType}
      names={HOLD_TYPES}
      captions={strings.climbing.holdTypes}
    />
  );
}

export function ProtectionCatalogue(props: CatalogueProps<ProtectionKind>): ReactElement {
  return (
    <GlyphCatalogue
      {...props}
      label={strings.wallEditor.protectionKind}
      names={PROTECTION_KINDS}
      captions={strings.climbing.protectionKinds}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
    gridInSheet: { marginHorizontal: -spacing.lg },
    item: {
      width: '19.9%',
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
    },
    caption: { letterSpacing: -0.2 },
    selected: { backgroundColor: colors.selected },
  });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { updateHold } from '@/domain/edits/holds';
import { type Hold, HOLD_ROLES, type HoldRole, type HoldType } from '@/domain/types';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';
import { holdRoleColors } from '@/theme/colors';

import { HoldTypeCatalogue } from './GlyphCatalogue';

interface HoldCatalogueProps {
  hold: Hold | undefined;
  selectedType: HoldType | null;
  /** Receives null when the selected type is pressed again. */
  onSelectType: (type: HoldType | null) => void;
  /** Cancels the sheet's padding, so that captions fit on a small phone. */
  isInSheet?: boolean;
}

interface RoleButtonProps {
  role: HoldRole;
  holdId: string | undefined;
  isSelected: boolean;
}

function RoleButton({ role, holdId, isSelected }: RoleButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { applyEdit } = useClimbActions();

  function toggleRole(): void {
    if (holdId) applyEdit((climb) => updateHold(climb, holdId, { role: isSelected ? null : role }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={strings.wallEditor.holdRoles[role]}
      aria-checked={isSelected}
      disabled={!holdId}
      onPress={toggleRole}
      style={[styles.role, isSelected && styles.selected]}
    >
      <View style={[styles.tape, { backgroundColor: holdRoleColors[role] }]} />
      <Text variant="badge" color={isSelected ? 'onSelected' : 'text'} maxFontSizeMultiplier={1.1}>
        {strings.wallEditor.holdRoles[role]}
      </Text>
    </Touchable>
  );
}

/** The hold types, and beside them the roles of `hold`. */
export function HoldCatalogue({
  hold,
  selectedType,
  onSelectType,
  isInSheet,
}: HoldCatalogueProps): ReactElement {
  const styles = useStyles(createStyles);
  const holdId = hold?.id;
  const selectedRole = hold?.role;

  return (
    <View style={[styles.row, isInSheet && styles.rowInSheet]}>
      <View style={styles.types}>
        <HoldTypeCatalogue
          selectedName={selectedType}
          onSelect={(type) => onSelectType(type === selectedType ? null : type)}
        />
      </View>
      <View style={styles.roles}>
        {HOLD_ROLES.map((role) => (
          <RoleButton key={role} role={role} holdId={holdId} isSelected={role === selectedRole} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    rowInSheet: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    types: { flex: 1 },
    roles: {
      marginVertical: spacing.xs,
      paddingHorizontal: 2,
      borderLeftWidth: 1,
      borderColor: colors.border,
    },
    role: { height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
    selected: { backgroundColor: colors.selected },
    tape: {
      width: 24,
      height: 10,
      marginVertical: 8,
      borderRadius: 2,
      transform: [{ rotate: '-15deg' }],
    },
  });

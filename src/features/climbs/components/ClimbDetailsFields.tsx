import type { ReactElement, RefObject } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Chip, Text, TextField } from '@/components/ui';
import { TEXT_LIMITS } from '@/domain/limits';
import { type ClimbDetails, DISCIPLINES } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { RecentLocations } from './RecentLocations';

interface ClimbDetailsFieldsProps {
  details: ClimbDetails;
  nameRef: RefObject<TextInput | null>;
  hasDefaultName: boolean;
  nameError?: string;
  onChange: (details: ClimbDetails) => void;
}

export function ClimbDetailsFields({
  details,
  nameRef,
  hasDefaultName,
  nameError,
  onChange,
}: ClimbDetailsFieldsProps): ReactElement {
  const { climbForm } = strings;
  return (
    <>
      <TextField
        ref={nameRef}
        autoFocus={hasDefaultName}
        selectTextOnFocus={hasDefaultName}
        label={climbForm.name}
        placeholder={climbForm.namePlaceholder}
        autoCapitalize="words"
        maxLength={TEXT_LIMITS.climbName}
        value={details.name}
        error={nameError}
        onChangeText={(name) => onChange({ ...details, name })}
      />
      <View style={styles.group}>
        <Text variant="label">{climbForm.discipline}</Text>
        <View role="radiogroup" aria-label={climbForm.discipline} style={styles.row}>
          {DISCIPLINES.map((discipline) => (
            <Chip
              key={discipline}
              label={strings.climbing.disciplines[discipline]}
              isSelected={discipline === details.discipline}
              onPress={() => onChange({ ...details, discipline })}
            />
          ))}
        </View>
      </View>
      <View style={styles.row}>
        <TextField
          label={climbForm.grade}
          placeholder={climbForm.gradePlaceholder}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={TEXT_LIMITS.grade}
          value={details.grade}
          onChangeText={(grade) => onChange({ ...details, grade })}
          style={styles.grade}
        />
        <TextField
          label={climbForm.location}
          placeholder={climbForm.locationPlaceholder}
          autoCapitalize="words"
          value={details.location}
          onChangeText={(location) => onChange({ ...details, location })}
          style={styles.location}
        />
      </View>
      <RecentLocations
        location={details.location}
        onChange={(location) => onChange({ ...details, location })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  grade: { flex: 3 },
  location: { flex: 5 },
});

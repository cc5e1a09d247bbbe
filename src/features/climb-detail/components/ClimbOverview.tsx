import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAnnotationShapes, useViewport, WallCanvas } from '@/canvas';
import { GradeBadge, Text, useIsLandscape } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

export function ClimbOverview({ climb }: { climb: Climb }): ReactElement {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const viewport = useViewport(climb);
  const staticShapes = useAnnotationShapes(climb, viewport);
  const facts = [strings.climbing.disciplines[climb.discipline], climb.location].filter(Boolean);

  return (
    <SafeAreaView edges={isLandscape ? ['bottom'] : []} style={styles.overview}>
      <WallCanvas photoUri={climb.photoUri} viewport={viewport} staticShapes={staticShapes} />
      <View style={styles.details}>
        <GradeBadge grade={climb.grade} />
        <Text variant="label" color="mutedText" numberOfLines={1} style={styles.facts}>
          {facts.join(' · ')}
        </Text>
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overview: { flex: 1, backgroundColor: colors.surface },
    details: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    facts: { flex: 1 },
  });

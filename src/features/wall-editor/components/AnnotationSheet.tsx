import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, useIsLandscape } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { HoldSheet } from './HoldSheet';
import { LabelSheet } from './LabelSheet';
import { ProtectionSheet } from './ProtectionSheet';
import type { Annotation } from '../rules/annotations';

interface AnnotationSheetProps {
  climb: Climb;
  annotation: Annotation | undefined;
  onClose: () => void;
}

function SheetContent({ climb, annotation, onClose }: AnnotationSheetProps): ReactElement {
  if (!annotation) {
    return (
      <View style={styles.empty}>
        <Icon name="hand-left-outline" size={28} color="mutedText" />
        <Text variant="secondary" color="mutedText">
          {strings.wallEditor.nothingSelected}
        </Text>
      </View>
    );
  }
  const { kind, item } = annotation;
  if (kind === 'hold') {
    return <HoldSheet key={item.id} hold={item} onClose={onClose} />;
  }
  if (kind === 'label') return <LabelSheet key={item.id} label={item} onClose={onClose} />;
  return <ProtectionSheet key={item.id} climb={climb} protection={item} onClose={onClose} />;
}

/** Has one size with and without an annotation, so that a selection does not shift the wall. */
export function AnnotationSheet(props: AnnotationSheetProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? styles.landscape : styles.portrait}>
      <SheetContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { height: 176, flexShrink: 1 },
  landscape: { flex: 1 },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});

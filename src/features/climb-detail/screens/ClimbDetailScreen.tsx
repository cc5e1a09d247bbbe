import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';

import { IconButton, Screen, useIsLandscape } from '@/components/ui';
import { ShareClimbSheet } from '@/features/beta-file';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { ClimbOverview } from '../components/ClimbOverview';
import { ClimbTabs } from '../components/ClimbTabs';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

const SIDE_EDGES: Edge[] = ['left', 'right'];

export function ClimbDetailScreen({ navigation }: ScreenProps<'ClimbDetail'>): ReactElement {
  const climb = useOpenClimb();
  const { closeClimb } = useClimbActions();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSharing, setIsSharing] = useState(false);
  useEffect(() => () => void closeClimb(climb.id), [closeClimb, climb.id]);

  return (
    <Screen
      title={climb.name}
      edges={SIDE_EDGES}
      headerRight={
        <>
          <IconButton
            variant="header"
            icon="brush-outline"
            label={strings.climbDetail.editWall}
            onPress={() => navigation.navigate('WallEditor')}
          />
          <IconButton
            variant="header"
            icon="share-outline"
            label={strings.climbDetail.share}
            onPress={() => setIsSharing(true)}
          />
          <IconButton
            variant="header"
            icon="create-outline"
            label={strings.climbDetail.editClimb}
            onPress={() => navigation.navigate('EditClimb')}
          />
        </>
      }
    >
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={isLandscape ? styles.sideOverview : styles.topOverview}>
          <ClimbOverview climb={climb} />
        </View>
        <View style={isKeyboardVisible ? StyleSheet.absoluteFill : styles.fill}>
          <ClimbTabs />
        </View>
      </View>
      {isSharing && <ShareClimbSheet onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  topOverview: { height: '40%' },
  sideOverview: { width: '42%' },
});

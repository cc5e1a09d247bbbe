import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';

import { IconButton, Screen, useIsLandscape } from '@/components/ui';
import { ShareSheet } from '@/features/export';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { ClimbMenuButton } from '../components/ClimbMenuButton';
import { ClimbOverview } from '../components/ClimbOverview';
import { ClimbTabs } from '../components/ClimbTabs';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

const SIDE_EDGES: Edge[] = ['left', 'right'];
/** In a shorter window, the tabs need more than half of the height. */
const MIN_TALL_WINDOW_HEIGHT = 760;
/** The height in points that the overview leaves to the tabs, whose two bars take 120. */
const MIN_TABS_HEIGHT = 300;

export function ClimbDetailScreen({ navigation }: ScreenProps<'ClimbDetail'>): ReactElement {
  const climb = useOpenClimb();
  const { closeClimb } = useClimbActions();
  const isLandscape = useIsLandscape();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSharing, setIsSharing] = useState(false);
  const [isWallExpanded, setIsWallExpanded] = useState(false);
  const topOverviewStyle =
    climb.photoHeight > climb.photoWidth && isTallWindow
      ? styles.tallOverview
      : styles.shortOverview;
  const overviewStyle = isLandscape ? styles.sideOverview : topOverviewStyle;
  const tabsStyle = isLandscape ? styles.fill : styles.bottomTabs;
  useEffect(() => () => void closeClimb(climb.id), [closeClimb, climb.id]);

  return (
    <Screen
      title={strings.climbing.disciplines[climb.discipline]}
      edges={SIDE_EDGES}
      headerRight={
        <>
          <IconButton
            variant="header"
            icon="shapes-outline"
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
          <ClimbMenuButton climb={climb} />
        </>
      }
    >
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={isWallExpanded ? styles.fill : overviewStyle}>
          <ClimbOverview
            climb={climb}
            isExpanded={isWallExpanded}
            onToggleExpanded={() => setIsWallExpanded(!isWallExpanded)}
          />
        </View>
        <View
          style={[
            isKeyboardVisible ? StyleSheet.absoluteFill : tabsStyle,
            isWallExpanded && styles.hidden,
          ]}
        >
          <ClimbTabs />
        </View>
      </View>
      {isSharing && <ShareSheet onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
  bottomTabs: { flex: 1, minHeight: MIN_TABS_HEIGHT },
  shortOverview: { height: '42%', flexShrink: 1 },
  tallOverview: { height: '50%' },
  sideOverview: { width: '42%' },
});

import { type ReactElement, useEffect } from 'react';

import { IconButton, Screen } from '@/components/ui';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { BetasTab } from '../components/BetasTab';
import { ClimbOverview } from '../components/ClimbOverview';

export function ClimbDetailScreen({ navigation }: ScreenProps<'ClimbDetail'>): ReactElement {
  const climb = useOpenClimb();
  const { closeClimb } = useClimbActions();
  useEffect(() => () => void closeClimb(climb.id), [closeClimb, climb.id]);

  return (
    <Screen
      title={climb.name}
      headerRight={
        <IconButton
          variant="header"
          icon="brush-outline"
          label={strings.climbDetail.editWall}
          onPress={() => navigation.navigate('WallEditor')}
        />
      }
    >
      <ClimbOverview climb={climb} />
      <BetasTab />
    </Screen>
  );
}

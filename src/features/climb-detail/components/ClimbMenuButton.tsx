import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { ClimbMenu } from '@/features/climbs';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

export function ClimbMenuButton({ climb }: { climb: Climb }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const [isOpen, setIsOpen] = useState(false);

  function startClimbOnSameWall(): void {
    if (climb.holds.length + climb.protection.length > 0) navigation.navigate('HoldPicker');
    else navigation.navigate('NewClimb', { keptIds: [] });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={strings.climbDetail.menu}
        onPress={() => setIsOpen(true)}
      />
      <ClimbMenu
        isClimbOpen
        climb={isOpen ? climb : null}
        actions={[
          {
            icon: 'duplicate-outline',
            label: strings.climbDetail.newClimbOnWall,
            onPress: startClimbOnSameWall,
          },
        ]}
        onRemove={() => navigation.popTo('ClimbList')}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

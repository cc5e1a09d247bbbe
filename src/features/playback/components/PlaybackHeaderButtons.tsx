import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IconButton, type MenuAction, MenuSheet } from '@/components/ui';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

import type { Narration } from '../hooks/useNarration';
import type { Playback } from '../hooks/usePlayback';
import { useProjectActions } from '../hooks/useProjectActions';

interface PlaybackHeaderButtonsProps {
  beta: Beta;
  playback: Playback;
  narration: Narration;
}

export function PlaybackHeaderButtons({
  beta,
  playback,
  narration,
}: PlaybackHeaderButtonsProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const projectActions = useProjectActions(beta, playback.moveIndex);
  const { start, stop } = strings.playback.narration;

  function openMenu(): void {
    playback.pausePlaying();
    setIsMenuOpen(true);
  }

  function startNarration(): void {
    narration.setIsEnabled(true);
    playback.playFromMove(playback.moveIndex);
  }

  const narrationAction: MenuAction = narration.isEnabled
    ? { icon: 'volume-high', label: stop, onPress: () => narration.setIsEnabled(false) }
    : { icon: 'volume-high-outline', label: start, onPress: startNarration };

  return (
    <>
      {narration.isEnabled && <IconButton variant="header" {...narrationAction} />}
      <IconButton
        variant="header"
        icon="download-outline"
        label={strings.playback.export}
        onPress={() => navigation.navigate('Export', { betaId: beta.id })}
      />
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(beta.name)}
        onPress={openMenu}
      />
      {isMenuOpen && (
        <MenuSheet
          title={beta.name}
          actions={[narrationAction, ...projectActions]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

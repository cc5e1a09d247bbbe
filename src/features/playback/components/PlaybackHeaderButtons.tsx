import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type Playback } from '@/canvas';
import { IconButton, MenuSheet, useBetaMenuActions, useLinkVideoAction } from '@/components/ui';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

import type { Narration } from '../hooks/useNarration';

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
  // Playback opens at index 0, so only a later move is one that the user chose.
  const betaActions = useBetaMenuActions(
    beta,
    playback.moveIndex > 0 ? playback.moveIndex : undefined,
  );
  const linkVideoAction = useLinkVideoAction(beta);
  const { start, stop } = strings.playback.narration;

  function openMenu(): void {
    playback.pausePlaying();
    setIsMenuOpen(true);
  }

  function toggleNarration(): void {
    narration.setIsEnabled(!narration.isEnabled);
    if (!narration.isEnabled) playback.playFromCurrentMove();
  }

  return (
    <>
      <IconButton
        variant="header"
        icon={narration.isEnabled ? 'volume-mute-outline' : 'volume-high-outline'}
        label={narration.isEnabled ? stop : start}
        onPress={toggleNarration}
      />
      <IconButton
        variant="header"
        icon="share-outline"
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
          actions={[...betaActions, linkVideoAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

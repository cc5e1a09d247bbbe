import { type ReactElement, useState } from 'react';

import { type Playback } from '@/canvas';
import { Chip, SectionMenu } from '@/components/ui';
import { getFullRange, getSections, type MoveRange, type Section } from '@/domain/sections';
import type { Move } from '@/domain/types';
import { strings } from '@/strings';

interface LoopChipProps {
  moves: Move[];
  playback: Playback;
  isLooping: boolean;
  onChange: (loopRange: MoveRange | null) => void;
}

/** Toggles looping. For a beta with sections, it first asks what to loop. */
export function LoopChip({ moves, playback, isLooping, onChange }: LoopChipProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function startLoop(section: Section | null): void {
    onChange(section ?? getFullRange(moves.length));
    if (section) playback.playFromMove(section.firstMoveIndex);
  }

  function toggleLoop(): void {
    if (isLooping) onChange(null);
    else if (getSections(moves).length > 0) setIsMenuOpen(true);
    else startLoop(null);
  }

  return (
    <>
      <Chip
        role="checkbox"
        label={strings.playback.loop}
        isSelected={isLooping}
        onPress={toggleLoop}
      />
      {isMenuOpen && (
        <SectionMenu
          title={strings.playback.loop}
          moves={moves}
          onChoose={startLoop}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

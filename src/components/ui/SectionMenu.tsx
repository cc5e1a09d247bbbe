import type { ReactElement } from 'react';

import { getSections, type Section } from '@/domain/sections';
import type { Move } from '@/domain/types';
import { strings } from '@/strings';

import { type MenuAction, MenuSheet } from './MenuSheet';

interface SectionMenuProps {
  title: string;
  moves: Move[];
  /** Receives null for the whole beta. */
  onChoose: (section: Section | null) => void;
  onClose: () => void;
}

export function SectionMenu({ title, moves, onChoose, onClose }: SectionMenuProps): ReactElement {
  const actions: MenuAction[] = [
    { icon: 'footsteps-outline', label: strings.playback.wholeBeta, onPress: () => onChoose(null) },
    ...getSections(moves).map((section): MenuAction => ({
      icon: 'bookmark-outline',
      label: strings.playback.sectionOption(section),
      onPress: () => onChoose(section),
    })),
  ];
  return <MenuSheet title={title} actions={actions} onClose={onClose} />;
}

import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  ConfirmDialog,
  PermissionNotice,
  Screen,
  ScrollPage,
  Text,
} from '@/components/ui';
import { editBeta } from '@/domain/edits/betas';
import { unlinkVideo } from '@/domain/edits/media';
import { getMediaTitle, MediaThumbnail, useVideoPicker } from '@/features/media';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions } from '@/store/hooks';
import { useBeta } from '@/store/useBeta';
import { strings } from '@/strings';
import { formatDuration } from '@/strings/formatDuration';
import { radii, spacing } from '@/theme';

import { LinkRow } from '../components/LinkRow';

/** Chooses a beta's video. */
export function LinkVideoScreen({ navigation, route }: ScreenProps<'LinkVideo'>): ReactElement {
  const { betaId } = route.params;
  const { climb, beta } = useBeta(betaId);
  const { applyEdit } = useClimbActions();
  const { isBusy, deniedSource, pickMedia } = useVideoPicker(climb);
  const [isUnlinking, setIsUnlinking] = useState(false);
  const items = climb.media.filter(({ kind }) => kind === 'video');
  const isLinked = beta.videoId !== null;
  const { video } = strings;

  return (
    <Screen title={isLinked ? video.linkedVideo : video.linkVideo} subtitle={beta.name}>
      <ScrollPage
        footer={
          isLinked && (
            <ButtonRow>
              <Button
                variant="secondary"
                label={video.unlink}
                onPress={() => setIsUnlinking(true)}
              />
              <Button
                icon="stopwatch-outline"
                label={video.timing.title}
                onPress={() => navigation.replace('MoveTiming', { betaId })}
              />
            </ButtonRow>
          )
        }
      >
        <Text color="mutedText">{video.linkVideoMessage}</Text>
        {items.toReversed().map((item) => (
          <LinkRow
            key={item.id}
            beta={beta}
            videoId={item.id}
            icon="videocam-outline"
            title={getMediaTitle(item, items)}
            subtitle={item.durationMs === null ? undefined : formatDuration(item.durationMs)}
          >
            <MediaThumbnail item={item} style={styles.thumbnail} />
          </LinkRow>
        ))}
        {deniedSource && (
          <PermissionNotice message={strings.common.permissionDenied[deniedSource]} />
        )}
        <Button
          variant={items.length === 0 ? 'primary' : 'text'}
          icon="add"
          label={strings.media.addVideo}
          isBusy={isBusy}
          onPress={() => pickMedia('library')}
        />
      </ScrollPage>
      {isUnlinking && (
        <ConfirmDialog
          title={video.unlinkTitle}
          message={video.timesLost}
          confirmLabel={video.confirmUnlink}
          onConfirm={() => applyEdit((current) => editBeta(current, betaId, unlinkVideo))}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    margin: spacing.xs,
    marginRight: 0,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
});

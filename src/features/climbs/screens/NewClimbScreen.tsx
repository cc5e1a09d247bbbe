import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Button, Screen, ScrollPage, useAsyncAction, usePhotoPicker } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import { useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';

import { type CanvasChoice, CanvasSourcePicker } from '../components/CanvasSourcePicker';
import { ClimbDetailsFields } from '../components/ClimbDetailsFields';
import { DiscardGuard } from '../components/DiscardGuard';
import { saveNewClimb } from '../services/saveNewClimb';

const EMPTY_DETAILS: ClimbDetails = { name: '', discipline: 'boulder', grade: '', location: '' };

export function NewClimbScreen(): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const scrollRef = useRef<ScrollView>(null);
  const [details, setDetails] = useState(EMPTY_DETAILS);
  const [choice, setChoice] = useState<CanvasChoice>({ source: 'blank' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const photoPicker = usePhotoPicker((photo, source) => setChoice({ source, photo }));
  const { isRunning: isSaving, runAction } = useAsyncAction();
  const name = details.name.trim();
  const photo = choice.source === 'blank' ? null : choice.photo;

  async function saveClimb(): Promise<void> {
    setWasSubmitted(true);
    if (!name) return scrollRef.current?.scrollTo({ y: 0 });
    const climbId = await saveNewClimb(
      runtime,
      { ...details, name, location: details.location.trim() },
      photo,
    );
    await showClimb(climbId, 'WallEditor');
  }

  return (
    <Screen title={strings.climbForm.newTitle}>
      <ScrollPage
        scrollRef={scrollRef}
        footer={
          <Button
            label={strings.common.save}
            isBusy={isSaving}
            disabled={photoPicker.isBusy}
            onPress={() => runAction(saveClimb)}
          />
        }
      >
        <ClimbDetailsFields
          details={details}
          nameError={wasSubmitted && !name ? strings.climbForm.nameRequired : undefined}
          onChange={setDetails}
        />
        <CanvasSourcePicker
          choice={choice}
          photoPicker={photoPicker}
          onChooseBlank={() => setChoice({ source: 'blank' })}
        />
      </ScrollPage>
      <DiscardGuard hasChanges={Boolean(name || details.grade || details.location || photo)} />
    </Screen>
  );
}

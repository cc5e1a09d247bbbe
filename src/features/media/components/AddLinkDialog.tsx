import { type ReactElement, useState } from 'react';

import { DialogButtons, FormDialog, TextField, useAsyncAction } from '@/components/ui';
import { useOpenClimb, useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import { getTypedHost, normalizeLink } from '../rules/normalizeLink';
import { attachMediaItem } from '../services/attachMedia';

interface AddLinkDialogProps {
  onClose: () => void;
}

function LinkForm({ onClose }: AddLinkDialogProps): ReactElement {
  const runtime = useRuntime();
  const climb = useOpenClimb();
  const { runAction } = useAsyncAction();
  const [address, setAddress] = useState('');
  const [title, setTitle] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const url = normalizeLink(address);
  const { media } = strings;

  function saveLink(): void {
    setWasSubmitted(true);
    if (!url) return;
    const link = { uri: url, durationMs: null, title: title.trim() || getTypedHost(address) };
    void runAction(async () => {
      await attachMediaItem(runtime, { climb }, { kind: 'link', ...link });
      onClose();
    });
  }

  return (
    <>
      <TextField
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        label={media.linkAddress}
        placeholder={media.linkAddressPlaceholder}
        value={address}
        error={wasSubmitted && !url ? media.linkInvalid : undefined}
        onChangeText={setAddress}
      />
      <TextField
        returnKeyType="done"
        label={media.title}
        placeholder={media.linkTitlePlaceholder}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={saveLink}
      />
      <DialogButtons confirmLabel={strings.common.save} onConfirm={saveLink} onCancel={onClose} />
    </>
  );
}

export function AddLinkDialog({ onClose }: AddLinkDialogProps): ReactElement {
  return (
    <FormDialog title={strings.media.addLink} onClose={onClose}>
      <LinkForm onClose={onClose} />
    </FormDialog>
  );
}

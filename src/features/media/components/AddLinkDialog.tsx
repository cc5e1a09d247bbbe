import { type ReactElement, useState } from 'react';

import { Dialog, DialogButtons, TextField } from '@/components/ui';
import { strings } from '@/strings';

import { useAttachMedia } from '../hooks/useAttachMedia';
import { normalizeLink } from '../rules/normalizeLink';

interface AddLinkDialogProps {
  onClose: () => void;
}

function LinkForm({ onClose }: AddLinkDialogProps): ReactElement {
  const { attachLink } = useAttachMedia();
  const [address, setAddress] = useState('');
  const [title, setTitle] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const url = normalizeLink(address);
  const { media } = strings;

  function saveLink(): void {
    setWasSubmitted(true);
    if (!url) return;
    onClose();
    attachLink(url, title.trim() || new URL(url).hostname);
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
    <Dialog title={strings.media.addLink} onClose={onClose}>
      <LinkForm onClose={onClose} />
    </Dialog>
  );
}

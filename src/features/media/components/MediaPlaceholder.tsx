import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { strings } from '@/strings';

export function MediaPlaceholder(): ReactElement {
  const { unavailableTitle, unavailableMessage } = strings.media;
  return (
    <EmptyState icon="alert-circle-outline" title={unavailableTitle} message={unavailableMessage} />
  );
}

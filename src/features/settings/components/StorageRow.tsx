import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { ListRow, useLongTask } from '@/components/ui';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';
import { formatByteCount } from '@/strings/formatByteCount';
import { joinDetails } from '@/strings/joinDetails';

import { measureStorage, type StorageUsage } from '../services/measureStorage';

/** Measures once, on mount. */
export function StorageRow({ climbCount }: { climbCount: number }): ReactElement {
  const runtime = useRuntime();
  const { runTask } = useLongTask();
  const [usage, setUsage] = useState<StorageUsage | null>(null);

  const startMeasuring = useEffectEvent(() =>
    runTask(async (context) => setUsage(await measureStorage(runtime, context))),
  );
  useEffect(() => void startMeasuring(), []);

  const settingsStrings = strings.settings;
  const details = [settingsStrings.climbCount(climbCount)];
  if (usage && usage.availableBytes !== null) {
    details.push(settingsStrings.storageAvailable(formatByteCount(usage.availableBytes)));
  }
  return (
    <ListRow
      icon="server-outline"
      title={
        usage
          ? settingsStrings.storageUsed(formatByteCount(usage.usedBytes))
          : settingsStrings.measuringStorage
      }
      subtitle={joinDetails(details)}
    />
  );
}

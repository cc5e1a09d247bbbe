import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip, ChipRow } from '@/components/ui';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import { getLocationKey, listLocations } from '../rules/locations';

const MAX_LOCATION_COUNT = 6;

interface RecentLocationsProps {
  location: string;
  onChange: (location: string) => void;
}

/** The locations of the most recently edited climbs, as chips that fill the location field. */
export function RecentLocations({ location, onChange }: RecentLocationsProps): ReactElement | null {
  const summaries = useStore(useRuntime().climbListStore, (state) => state.summaries);
  const locations = useMemo(
    () => listLocations(summaries).slice(0, MAX_LOCATION_COUNT),
    [summaries],
  );
  const selectedKey = getLocationKey(location);
  if (locations.length === 0) return null;
  return (
    <View role="group" aria-label={strings.climbForm.recentLocations}>
      <ChipRow>
        {locations.map(({ key, name }) => (
          <Chip
            key={key}
            role="checkbox"
            icon="location-outline"
            label={name}
            isSelected={key === selectedKey}
            onPress={() => onChange(key === selectedKey ? '' : name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

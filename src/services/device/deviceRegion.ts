import { getLocales } from 'expo-localization';

export function getDeviceRegionCode(): string | null {
  return getLocales()[0].regionCode;
}

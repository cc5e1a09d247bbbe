import { getCalendars, getLocales, Weekday } from 'expo-localization';

export function getDeviceRegionCode(): string | null {
  return getLocales()[0].regionCode;
}

export function getDeviceFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}

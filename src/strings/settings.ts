import { formatCount } from './formatCount';

function formatLocalIsoDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export const settings = {
  title: 'Settings',

  backup: 'Backup',
  backUpAll: 'Back up all climbs',
  backUpHint: 'One .beta file per climb, in a folder you pick',
  nothingToBackUp: 'You have no climbs to back up yet',
  restore: 'Restore or import climbs',
  restoreHint: 'Pick one .beta file, or many at once',
  backupDirectoryName: (date: Date): string => `Chalkline backup ${formatLocalIsoDate(date)}`,
  backingUp: 'Backing up',
  backingUpClimb: (climbNumber: number, climbCount: number): string =>
    `Saving climb ${climbNumber} of ${climbCount}…`,
  backupFinished: 'Backup finished',
  backupSaved: (climbCount: number): string =>
    `Saved ${formatCount(climbCount, 'climb')} to a new “Chalkline backup” folder with today’s date. Keep a copy off this phone.`,
  backupIncomplete: 'Backup not finished',
  backupStopped: (savedCount: number, climbCount: number): string =>
    `It stopped after ${savedCount} of ${formatCount(climbCount, 'climb')}.`,
  videosOmitted: (climbName: string): string =>
    `“${climbName}” is too big for one file, so it was saved without its videos.`,

  storage: 'Storage',
  storageUsed: (size: string): string => `${size} used`,
  measuringStorage: 'Measuring…',
  climbCount: (count: number): string => formatCount(count, 'climb'),
  storageAvailable: (size: string): string => `${size} free on this phone`,

  about: 'About',
  version: (version: string): string => `Version ${version}`,
  privacyStatement: [
    'Your climbs stay on this phone. Chalkline has no account, makes no network requests, and collects no data about you.',
    'Something leaves the phone only when you share or save it. Chalkline removes the location from the photos and videos you add.',
    'Android’s cloud backup is off for Chalkline. An iPhone’s own backup includes your climbs if you have it turned on.',
  ],
};

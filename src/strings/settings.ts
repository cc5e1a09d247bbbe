import { formatCount } from './formatCount';
import { formatNames } from './formatNames';

function formatLocalIsoDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function formatSavedCount(savedCount: number, climbCount: number): string {
  const climbs = formatCount(climbCount, 'climb');
  return savedCount < climbCount ? `${savedCount} of ${climbs}` : climbs;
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
  backupSaved: (savedCount: number, climbCount: number): string =>
    savedCount === 0
      ? 'No climb was saved.'
      : `Saved ${formatSavedCount(savedCount, climbCount)} to a new “Chalkline backup” folder with today’s date. Keep a copy off this phone.`,
  backupIncomplete: 'Backup not finished',
  backupStopped: (savedCount: number, climbCount: number): string =>
    `It stopped after ${savedCount} of ${formatCount(climbCount, 'climb')}.`,
  backupProblems: {
    failed: (cause: string): string => `Not saved (${cause.toLowerCase()})`,
    savedWithoutVideos: (cause: string): string => `Saved without videos (${cause.toLowerCase()})`,
  },
  unknownBackupCause: 'The file could not be written',
  backupProblemClimbs: (problem: string, climbNames: string[]): string =>
    `${problem}: ${formatNames(climbNames)}`,
  lastBackup: (date: string): string => `Last backup: ${date}`,
  lastBackupContent: formatSavedCount,
  noBackup: 'No backup yet',

  storage: 'Storage',
  storageUsed: (size: string): string => `${size} used`,
  measuringStorage: 'Measuring…',
  climbCount: (count: number): string => formatCount(count, 'climb'),
  storageAvailable: (size: string): string => `${size} free on this phone`,

  about: 'About',
  version: (version: string): string => `Version ${version}`,
  modelCredit:
    'Beta from a video uses Google’s MediaPipe Pose model (Apache License 2.0). It runs on this phone.',
  privacyStatement: [
    'Your climbs stay on this phone. Chalkline has no account, makes no network requests, and collects no data about you.',
    'Something leaves the phone only when you share or save it. Chalkline removes the location from the photos and videos you add, and from every file in a climb you share.',
    'Android’s cloud backup is off for Chalkline. An iPhone’s own backup includes your climbs if you have it turned on.',
  ],
};

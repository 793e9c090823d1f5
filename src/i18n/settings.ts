import { count } from './plural';

export const settingsWords = {
  title: 'Settings',
  weekStart: 'Week starts on',
  regionStarts: (weekday: string): string => `In your region, weeks usually start on ${weekday}.`,
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  data: 'Your data',
} as const;

export const listWords = {
  title: 'Lists',
  manage: 'Manage lists',
  name: 'List name',
  new: 'New list',
  rename: (name: string): string => `Rename ${name}`,
  delete: (name: string): string => `Delete ${name}`,
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteMessage: (tasks: number, defaultList: string): string =>
    `It has ${count(tasks, 'task')}. Its tasks and repeats go to “${defaultList}”.`,
} as const;

export const proWords = {
  title: 'Pro',
  unlock: 'Unlock Pro',
  viewOnly: 'On desktop, the free plan is view-only.',
  benefits: [
    'Any number of lists and habits',
    'The full review',
    'Editing on desktop',
    'One purchase for all your devices',
  ],
  localStore: 'This build’s store is local and charges nothing. If Pro ends, nothing is deleted.',
  plans: { yearly: 'Yearly', lifetime: 'Lifetime' },
  priceOf: {
    yearly: (price: string): string => `${price} a year`,
    lifetime: (price: string): string => `${price} once`,
  },
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  plan: 'Plan',
  free: 'Free',
  seePro: 'See Pro',
  lifetime: 'Pro, for life',
  until: (day: string): string => `Pro until ${day}`,
  outcomes: {
    unlocked: 'Pro is unlocked.',
    cancelled: 'The purchase was cancelled.',
    failed: 'The purchase didn’t go through, and nothing was charged. Try again.',
    unreachable: 'The store can’t be reached. Check your connection and try again.',
    nothingToRestore: 'No active purchase was found.',
  },
} as const;

export const backupWords = {
  export: 'Export data',
  import: 'Import data',
  confirm: 'Import',
  confirmTitle: 'Import this file?',
  contents: (found: Record<'list' | 'task' | 'rule' | 'habit' | 'goal', number>): string =>
    `It holds ${count(found.task, 'task')}, ${count(found.rule, 'repeat')}, ${count(found.habit, 'habit')}, ` +
    `${count(found.goal, 'goal')} and ${count(found.list, 'list')}. Where you have the same item, the newer version stays.`,
  checking: (percent: number): string => `Checking the file… ${percent}%`,
  importing: (percent: number): string => `Importing… ${percent}%`,
  imported: (changed: number): string =>
    changed === 0 ? 'Nothing new: everything in that file is already here.' : `Imported ${count(changed, 'record')}.`,
  exportFailed: 'The export couldn’t be written. Check that this device has free space.',
  refused: (cause: string): string => `${cause} Nothing was imported.`,
  causes: {
    tooLarge: 'That file is too large: the limit is 50 MB.',
    notUtf8: 'That file isn’t UTF-8 text. Use the original export, or save it again as UTF-8.',
    empty: 'That file is empty.',
    broken: 'That file is incomplete or damaged: it isn’t valid JSON.',
    foreign: 'That file isn’t an export from this app.',
    newer: 'That file comes from a newer version of this app. Update the app first.',
    unreadable: 'That file couldn’t be read.',
  },
  badField: (field: string): string => `In that file, “${field}” is missing or invalid.`,
  badRecord: (section: string, position: number, field: string): string =>
    `In that file, item ${position} of “${section}” has a missing or invalid “${field}”.`,
} as const;

export const syncWords = {
  title: 'Sync',
  status: {
    syncing: 'Syncing',
    synced: 'Up to date',
    offline: 'Offline – changes saved on this device',
    signedOut: 'Signed out. The app works locally only, on this device.',
    otherAccount: 'This device last synced with another account. Sync is paused, and nothing has been copied.',
    outdated: 'Update the app to keep syncing. Your changes are saved on this device.',
  },
  remaining: (records: number): string => `${count(records, 'record')} to go`,
  lastSync: (time: string): string => `Last synced ${time}`,
  refused: (records: number): string => `The server didn’t accept ${count(records, 'change')}, kept on this device.`,
  connect: 'Connect cloud storage',
  connectMessage: 'Signing in only tells the sync server which data is yours. It stores no name or address.',
  disconnect: 'Disconnect',
  noProvider: 'This server has no cloud sign-in. To sync this device, open the address that the server printed.',
  noServer: 'This build has no sync server.',
  connectFailed: 'Signing in didn’t work. Check your connection and try again.',
  copy: 'Copy to this account',
  copyTitle: 'Copy this device’s data?',
  copyMessage: 'Everything on this device will be merged into the account that is now connected.',
  copyConfirm: 'Copy',
  finishing: 'Signing in. You can close this window.',
} as const;

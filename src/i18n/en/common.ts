import type { Catalog } from '../catalog';
import type { common as source } from '../ko/common';

export const common: Catalog<typeof source> = {
  appName: 'SkyDure',
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    clearSearch: 'Clear search',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    hidePassword: 'Hide password',
    retry: 'Try again',
    save: 'Save',
    showPassword: 'Show password',
  },
  status: {
    received: 'Received',
    scheduled: 'Scheduled',
    started: 'Started',
    completed: 'Completed',
  },
  roles: { admin: 'Admin', operator: 'Operator', collaborator: 'Collaborator' },
  tabs: { Map: 'Map', List: 'List', Dashboard: 'Dashboard', More: 'More' },
  units: {
    pyeong: 'pyeong',
    pyeongArea: '{{value}} pyeong',
    parcelCount: '{{count, number}} parcels',
    parcelCount_one: '1 parcel',
  },
  dates: {
    today: 'Today',
    yesterday: 'Yesterday',
    shortFormat: 'MMM\u00A0D',
    fullFormat: 'MMM D, YYYY',
  },
  states: {
    loading: 'Loading',
    offline: 'Offline',
    offlineTitle: 'No connection',
    offlineMessage: 'Try again where you have a signal.',
    refreshFailed: 'Could not refresh. This is the list as last loaded.',
    errorTitle: 'Could not load this',
  },
  unsavedChanges: {
    title: 'Leave without saving?',
    message: 'What you have entered will be lost.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  crash: {
    title: 'This screen could not be shown',
    message: 'Your saved work is still on this phone. Reopen the app to carry on.',
    action: 'Reopen',
  },
  errors: {
    unknown: 'Something went wrong. Try again in a moment.',
    networkError: 'Cannot reach the server. Check your signal and try again.',
    timeout: 'The server is slow to answer. Check your signal and try again.',
    serverError: 'The server has a problem. Try again in a moment.',
    serviceUnavailable: 'The server is unavailable right now. Try again in a moment.',
    conflict: 'This changed in the meantime. Check it and try again.',
    forbidden: 'You are not allowed to do this. Ask your manager.',
    notFound: 'This was deleted, or you no longer have access to it.',
    invalidRequest: 'Check what you entered.',
  },
};

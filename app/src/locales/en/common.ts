export const common = {
  appName: 'Family Memorial Photo',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Try again',
  save: 'Save',
  loading: 'Loading',
  language: 'Language',
  offline: "You're offline.",
  offlineBanner: 'No connection. Your work is kept on this device.',
};

export const tabs = {
  Photos: 'Photos',
  Campfires: 'Campfires',
  Insight: 'Insight',
  Settings: 'Settings',
};

export const calendar = {
  day: '{{day}} {{month}} {{year}}',
  months: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
};

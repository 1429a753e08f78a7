export const common = {
  appName: 'Upyonder',
  atTime: 'at {{time}}',
  onDayAtTime: 'on {{day}} at {{time}}',
  dayAndTime: '{{day}}, {{time}}',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  linkFailed: 'Couldn’t open {{url}}',
  now: 'Now',
  retry: 'Try again',
  takeMeTo: 'Take me to',
  permissionRequestFailed:
    'Couldn’t ask for permission. You can allow it in your phone’s settings.',
  settingsReadFailed: 'Couldn’t read your settings, so the defaults are in use.',
  settingsSaveFailed: 'Couldn’t save that change. It will last until you close the app.',
  renderError: {
    title: 'Something went wrong',
    message: 'Your finds and photos are safe.',
  },
};

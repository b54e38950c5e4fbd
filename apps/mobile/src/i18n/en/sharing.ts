export const sharing = {
  starting: 'Starting location sharing',
  on: 'Sharing location',
  offline: 'Saving location offline',
  waitingForFix: 'waiting for GPS',
  atPlant: 'at the plant',
  atSite: 'at the site',
  distanceToSite: '{{distance}} to the site',
  off: 'Location off',
  turnOn: 'Turn on',
  approximate: 'Location is approximate',
  fix: 'Fix',
  later: 'Not now',

  problems: {
    services_off: {
      title: 'Location is off on this phone',
      message:
        'Your steps still work, but dispatch and the customer cannot see your truck. Turn on Location in the phone’s settings. On an iPhone it is under Privacy & Security.',
      action: 'Open settings',
    },
    permission_undetermined: {
      title: 'Share your location on this trip',
      message:
        'Your steps still work, but dispatch and the customer cannot see your truck. Choose to allow location while using the app. Sharing stops when the trip ends.',
      action: 'Continue',
    },
    permission_denied: {
      title: 'Allow location for Pourpace',
      message:
        'Your steps still work, but dispatch and the customer cannot see your truck. In the settings for Pourpace, allow Location while using the app.',
      action: 'Open settings',
    },
    approximate: {
      title: 'Turn on precise location',
      message:
        'Your truck can appear kilometres from where it is, and your arrival may be refused. In the settings for Pourpace, open Location and turn on precise location.',
      action: 'Open settings',
    },
    start_failed: {
      title: 'Location sharing did not start',
      message:
        'Your steps still work, but dispatch and the customer cannot see your truck. If trying again does not help, restart the app.',
      action: 'Try again',
    },
  },

  serviceTitle: 'Sharing your location',
  serviceBody: 'Dispatch and the customer see your truck until this trip ends.',
  arrivalTitle: 'You have reached {{name}}',
  arrivalBody: 'Once you have stopped, tap “{{status}}” in Pourpace.',
} as const;

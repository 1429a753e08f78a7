export const location = {
  title: 'Your location',
  enterByHand: 'Enter a place by hand',
  useDevice: 'Use my phone’s location',
  openSystemSettings: 'Allow in phone settings',
  needed: {
    locating: {
      title: 'Finding your sky…',
      message: 'Getting your rough location. This can take a few seconds.',
    },
    noPermission: {
      title: 'Where are you?',
      message:
        'The sky is different everywhere, and Upyonder doesn’t have permission to use your location.',
    },
    noFix: {
      title: 'Couldn’t find your location',
      message: 'Check that location is turned on for your phone, or enter a place by hand.',
    },
    unset: {
      title: 'Where are you?',
      message: 'The sky is different everywhere, and no place is set yet.',
    },
  },
  expired: {
    title: 'Are you still here?',
    message: 'Couldn’t update your location. The last one was {{coordinates}} ({{time}}).',
    confirm: 'Yes, I’m still here',
  },
  instruction: 'Tap the map, or type or paste coordinates. Your nearest town is close enough.',
  mapLabel: 'World map. Tap to pick a rough location.',
  save: 'Use this location',
  minutesOutOfRange: 'Minutes and seconds must be below 60.',
  lat: {
    label: 'Latitude',
    placeholder: 'e.g. 51.5 N',
    empty: 'Enter a latitude.',
    notANumber: 'That isn’t a number of degrees. Try 51.5 or 33.9 S.',
    ambiguousSuffix: '“s” could mean seconds or south. End with a capital N or S.',
    wrongHemisphere: 'That’s a longitude. Latitude is N or S.',
    signAndHemisphere: 'The sign and the letter disagree. Use a minus or S for south.',
    outOfRange: 'Latitude must be between −90 and 90.',
  },
  lon: {
    label: 'Longitude',
    placeholder: 'e.g. 0.1 W',
    empty: 'Enter a longitude.',
    notANumber: 'That isn’t a number of degrees. Try 151.2 or 0.1 W.',
    ambiguousSuffix: 'Replace the “s” with E or W.',
    wrongHemisphere: 'That’s a latitude. Longitude is E or W.',
    signAndHemisphere: 'The sign and the letter disagree. Use a minus or W for west.',
    outOfRange: 'Longitude must be between −180 and 180.',
  },
  coordinates: '{{latDeg}}° {{latHemisphere}}, {{lonDeg}}° {{lonHemisphere}}',
  discard: {
    title: 'Leave without saving?',
    message: 'The location you entered hasn’t been saved.',
    confirm: 'Leave',
  },
};

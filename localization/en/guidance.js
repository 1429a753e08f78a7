export const guidance = {
  voice: 'Spoken directions',
  cancel: 'Cancel',
  done: 'Done',
  waiting: 'Point at the sky',
  waitingForDrag: 'Drag the sky',
  move: {
    large: 'A long way {{direction}}',
    medium: '{{direction, capitalize}}',
    small: 'A little {{direction}}',
  },
  directions: {
    up: 'up',
    upRight: 'up and right',
    right: 'right',
    downRight: 'down and right',
    down: 'down',
    downLeft: 'down and left',
    left: 'left',
    upLeft: 'up and left',
  },
  turnAround: 'Turn around',
  holdStill: 'Hold still',
  sunWarning: 'Careful, the Sun is close. Don’t look at it.',
  screenRelative: 'Overhead, directions follow the screen.',
  inShadow: 'It’s in Earth’s shadow, so you won’t see it.',
  leavingShadow: 'It’s in Earth’s shadow, but about to light up.',

  solarExclusion:
    '{{name, capitalize}} is too close to the Sun to look for safely. Looking at the Sun can blind you. Try while the Sun is down.',
  realSunExclusion:
    'The real Sun is in that direction right now, and looking at it can blind you. Try another time.',
  belowHorizon: '{{name, capitalize}} is below the horizon.',
  rises: 'It rises in the {{compassPoint}}, {{time}}.',
  neverRises: 'It never rises from where you are.',
  staysDown: 'It won’t rise here in the next few days.',
  nextPass: 'Next visible pass: {{direction}}, {{time}}.',
  noPass: 'It has no visible pass here in the next few days.',
  countdown: {
    days: 'Appears in {{days}} d {{hours}} h',
    hours: 'Appears in {{hours}} h {{minutes}} min',
    minutes: 'Appears in {{minutes}} min {{seconds}} s',
  },
  showSkyThen: 'Show the sky then',
  unavailableReasons: {
    missing: 'Connect once to load satellite data',
    outOfDate: 'Satellite data out of date',
    otherTime: 'No position for this date',
  },

  foundOverline: 'You found',
  found: 'You found {{name}}.',
  notThere: 'Not there?',
  saveStatus: {
    none: 'Only live finds are saved',
    saving: 'Saving…',
    saved: 'Saved to Finds',
    failed: 'Couldn’t save this find',
  },

  align: {
    button: 'Align',
    title: 'Compass',
    instruction:
      'Find {{name}} with your own eyes, {{direction}}, and centre it in the ring. Ignore its label.',
    confirm: 'It’s in the ring',
    useAnother: 'Use another',
    noReference:
      'Aligning needs the Moon, or a bright planet or star. None is easy to see right now.',
    mismatch: 'That wasn’t {{name}}, so nothing changed. Look {{direction}} and try again.',
    aligned: 'Aligned. The sky is shifted by {{offsetDeg}}°.',
    offset: 'Shifted {{offsetDeg}}°',
    reset: 'Reset',
  },
};

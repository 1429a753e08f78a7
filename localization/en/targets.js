export const targets = {
  searchLabel: 'Search by name',
  clearSearch: 'Clear search',
  sections: {
    up: 'Up now',
    upAtChosenTime: 'Up at {{time}}',
    down: 'Below the horizon',
  },
  direction: '{{direction, capitalize}}',
  inShadow: 'In Earth’s shadow, {{direction}}',
  nearSun: 'Too close to the Sun',
  rises: 'Rises {{time}}',
  neverRises: 'Never rises here',
  staysDown: 'Stays down for days',
  nextPass: 'Next pass {{time}}',
  noPass: 'No visible pass soon',
  noMatchTitle: 'Nothing by that name',
  noMatchMessage: 'Try a planet, a bright star, “space station” or a Messier number such as M31.',
};

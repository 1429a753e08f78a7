export const time = {
  title: 'The sky at',
  sliderLabel: 'Time, 12 hours either way',
  earliest: '−12 h',
  latest: '+12 h',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  noSatellites: 'Satellites can’t be shown for this date',
  range: '{{start}}–{{end}}',
  relativeDays: {
    yesterday: '{{time}} yesterday',
    today: '{{time}}',
    tomorrow: '{{time}} tomorrow',
    otherDay: '{{time}} on {{day}}',
  },
  decade: '{{year}}s',
  change: {
    day: 'Change day: {{value}}',
    month: 'Change month: {{value}}',
    year: 'Change year: {{value}}',
  },
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
};

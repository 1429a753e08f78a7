export const finds = {
  title: 'Finds',
  count_one: '{{count, number}} find',
  count_other: '{{count, number}} finds',
  loading: 'Opening your finds…',
  emptyTitle: 'No finds yet',
  emptyMessage: 'Everything you find with Take me to is listed here.',
  readFailedTitle: 'Couldn’t open your finds',
  readFailedMessage: 'They are still stored on your phone.',
  damaged: 'Part of your finds was damaged. These are the ones that could be read.',
};

export const finds = {
  title: 'Finds',
  count_one: '{{count, number}} find',
  count_other: '{{count, number}} finds',
  hint: 'Tap one to find it again',
  loading: 'Opening your finds…',
  emptyTitle: 'No finds yet',
  emptyMessage: 'Everything you find with Take me to is listed here.',
  readFailedTitle: 'Couldn’t open your finds',
  readFailedMessage: 'They are still stored on your phone.',
  damaged: 'Part of your finds was damaged. These are the ones that could be read.',
  noOrbit: 'Can’t take you there. Upyonder has no current data for this satellite.',

  unsaved: {
    badge: 'Not saved',
    message: 'Your latest changes aren’t saved. Free some space before you close Upyonder.',
    retryFailed: 'Still couldn’t save. Check that your phone has free space.',
  },
  delete: {
    action: 'Delete',
    label: 'Delete {{name}}, {{time}}',
    title: 'Delete this find?',
    message: '{{name}}, found {{time}}. This can’t be undone.',
  },
};

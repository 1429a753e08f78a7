export const photos = {
  title: 'Photos',
  count_one: '{{count, number}} photo',
  count_other: '{{count, number}} photos',
  loading: 'Opening your photos…',
  emptyTitle: 'No sky photos yet.',
  emptyMessage: 'Tap Capture on the sky to take a photo with the names on it.',
  openSky: 'Open the sky',
  readFailedTitle: 'Couldn’t open your photos',
  readFailedMessage: 'They are still stored on your phone.',
  damaged: 'Your list of photos was damaged. The photos are safe, but captions may be missing.',

  skyPhoto: 'Sky photo',
  unreadableTitle: 'Couldn’t show this photo',
  unreadableMessage: 'It may be damaged. Go back and try again.',
  turned: 'Your phone moved, so the names may be off. Hold still and retake it.',
  retake: 'Retake',
  save: 'Save',
  share: 'Share',
  saveFailed: 'Couldn’t save photo. Check that your phone has free space.',
  saved: {
    exported: 'Saved to Photos and your gallery.',
    denied: 'Saved to Photos. Upyonder isn’t allowed to add it to your gallery.',
    failed: 'Saved to Photos, but couldn’t add it to your gallery.',
  },
  shareCredit: 'Taken with Upyonder',
  shareFailed: 'Couldn’t share photo. It’s saved in Photos.',

  caption: {
    label: 'Caption',
    placeholder: 'Optional',
    none: 'No caption',
    tooLong: 'The limit is {{limit}} characters. Remove {{count, number}}.',
  },
  discard: {
    action: 'Discard',
    photoTitle: 'Discard this photo?',
    photoMessage: 'It hasn’t been saved.',
    captionTitle: 'Discard your changes?',
    captionMessage: 'The caption will stay as it was.',
  },
  rename: {
    action: 'Rename',
    title: 'Rename photo',
    failed: 'Couldn’t save the caption. Check that your phone has free space.',
  },
  delete: {
    action: 'Delete',
    title: 'Delete this photo?',
    message: 'This can’t be undone. Any copy in your gallery stays there.',
    failed: 'Couldn’t delete photo. Try again.',
  },

  // Drawn by Skia in Inter, which has only Latin, Greek and Cyrillic glyphs.
  watermark: {
    dateLocale: 'en-GB',
    title: 'Upyonder · {{time}}',
    chosenTime: 'Sky shown for a chosen time: {{time}}',
  },
};

export const more = {
  title: 'More',
  photos: 'Photos',
  recommend: 'Recommend Upyonder',
  recommendation:
    'Point your phone at the sky, and Upyonder takes you to planets, stars and the space station.',
  shareFailed: 'Couldn’t open the share sheet. Try again.',
  version: 'Version {{version}}',
};

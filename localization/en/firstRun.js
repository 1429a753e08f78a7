export const firstRun = {
  continue: 'Continue',
  progress: 'Step {{number}} of {{count}}',
  camera: {
    title: 'Put a name to every light in the sky',
    message:
      'Upyonder needs the camera to lay names over the stars, and “Take me to” leads you to any of them. The picture stays on your phone.',
  },
  location: {
    title: 'Your sky depends on where you are',
    message:
      'A rough location is all it takes to work out what’s above you. Upyonder never asks for your exact position.',
  },
  manualLocation: {
    title: 'Where are you?',
    skip: 'Skip for now',
  },
  forecast: {
    title: 'Know when it’s worth going out',
    message: 'There is no account, no advertising and no analytics.',
    finish: 'Open the sky',
  },
};

import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

async function openFromMore(rowName, options) {
  const app = await launchApp(options);
  await app.pressControl('More');
  await app.pressControl(rowName);
  return app;
}

describe('Recommend', () => {
  const expectedShares = [
    expect.stringContaining('https://play.google.com/store/apps/details?id=com.upyonder.app'),
  ];

  test('in More shares the store link', async () => {
    const app = await openFromMore(/Recommend/);
    expect(app.getOutputs('share')).toEqual(expectedShares);
  });

  test('in Help shares the store link', async () => {
    const app = await openFromMore(/Help/);
    await app.pressControl(/Recommend/);
    expect(app.getOutputs('share')).toEqual(expectedShares);
  });
});

test('Help states the limits of the app', async () => {
  await openFromMore(/Help/);
  for (const text of [
    /^Not for navigation/,
    /not exact to the second/,
    /can’t tint your keyboard/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Help leads to the licence text of astronomy-engine', async () => {
  const app = await openFromMore(/Help/);
  await app.pressControl(/Open-source licences/);
  await app.pressControl(/^astronomy-engine/);
  expect(screen.getByText(/^Copyright .* Don Cross$/)).toBeOnTheScreen();
});

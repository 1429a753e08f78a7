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
    /silent mode/,
    /can’t tint your keyboard/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('Finds', () => {
  function createStoredFinds(objectIds) {
    const value = objectIds.map((objectId, index) => ({
      id: String(index),
      objectId,
      foundAt: '2026-12-01T20:00:00.000Z',
    }));
    return JSON.stringify({ version: 1, value });
  }

  const openFinds = (storedText) =>
    openFromMore(/Finds/, { settings: {}, textsByKey: { 'upyonder:finds': storedText } });

  test('has an empty state', async () => {
    await openFromMore(/Finds/);
    expect(screen.getByText('No finds yet')).toBeOnTheScreen();
  });

  test('renders only the newest rows of 10,000', async () => {
    await openFinds(createStoredFinds([...Array(9999).fill('mars'), 'm31']));
    expect(screen.getByText('10,000 finds')).toBeOnTheScreen();
    expect(screen.getByText('Andromeda Galaxy')).toBeOnTheScreen();
    expect(screen.getAllByText('Mars').length).toBeLessThan(300);
  });

  test('shows the intact entries of a truncated value, with a message', async () => {
    await openFinds(createStoredFinds(['mars', 'saturn', 'm31']).slice(0, -20));
    expect(screen.getByText('2 finds')).toBeOnTheScreen();
    expect(screen.getByText(/was damaged/)).toBeOnTheScreen();
  });

  test('does not present a failed read as an empty list', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.storage, 'getItem').mockRejectedValue(new Error('Injected failure'));
    await app.pressControl('More');
    await app.pressControl(/Finds/);
    expect(screen.getByText('Couldn’t open your finds')).toBeOnTheScreen();
  });
});

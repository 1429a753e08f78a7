import { act, screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

const isSkyShown = () => screen.queryByRole('button', { name: 'Take me to' }) !== null;

test('a purchase unlocks a locked app', async () => {
  const app = await launchApp({ scenario: { purchase: 'locked' } });
  expect(isSkyShown()).toBe(false);
  await app.pressControl('Unlock');
  expect(isSkyShown()).toBe(true);
});

test('a rejected purchase() displays the retry message instead of the sky', async () => {
  const app = await launchApp({ scenario: { purchase: 'failing' } });
  await app.pressControl('Unlock');
  expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  expect(isSkyShown()).toBe(false);
});

test('Try again after a rejected isUnlocked() unlocks without calling purchase()', async () => {
  const app = await launchApp({
    editServices({ purchases }) {
      jest.spyOn(purchases, 'isUnlocked').mockRejectedValueOnce(new Error('Injected failure'));
      jest.spyOn(purchases, 'purchase');
    },
  });
  await app.pressControl('Try again');
  expect(isSkyShown()).toBe(true);
  expect(app.services.purchases.purchase).not.toHaveBeenCalled();
});

describe('with an isUnlocked() that never settles', () => {
  function editServices({ purchases }) {
    jest.spyOn(purchases, 'isUnlocked').mockReturnValue(new Promise(() => {}));
  }

  test('displays the loading message before the timeout', async () => {
    await launchApp({ editServices });
    expect(screen.getByText('Checking your purchase…')).toBeOnTheScreen();
  });

  test('displays the retry message after 5 s', async () => {
    await launchApp({ editServices });
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  });
});

test('a purchase() that never settles enables Try again after 2 minutes', async () => {
  const app = await launchApp({ scenario: { purchase: 'locked' } });
  jest.spyOn(app.services.purchases, 'purchase').mockReturnValue(new Promise(() => {}));
  await app.pressControl('Unlock');
  await act(() => jest.advanceTimersByTimeAsync(120000));
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

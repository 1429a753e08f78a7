import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

const isSkyShown = () => screen.queryByRole('button', { name: 'Take me to' }) !== null;

test('a purchase unlocks a locked app', async () => {
  const app = await launchApp({ scenario: { purchase: 'locked' } });
  expect(isSkyShown()).toBe(false);
  await app.pressControl('Unlock');
  expect(isSkyShown()).toBe(true);
});

test('a store failure leaves the app locked, with a retry message', async () => {
  const app = await launchApp({ scenario: { purchase: 'failing' } });
  await app.pressControl('Unlock');
  expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  expect(isSkyShown()).toBe(false);
});

test('retrying a failed check does not buy the app again', async () => {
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

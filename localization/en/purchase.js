export const purchase = {
  checking: 'Checking your purchase…',
  title: 'Unlock Upyonder',
  message:
    'One payment, and the whole sky is yours. No subscription, no account and no advertising.',
  unlock: 'Unlock',
  storeFailed: 'The store couldn’t be reached, or didn’t complete the purchase. Please try again.',
};

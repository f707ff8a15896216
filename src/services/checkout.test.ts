import { openAuthSessionAsync } from 'expo-web-browser';

import { openCheckoutInBrowser } from './checkout';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CHECKOUT_URL = 'http://127.0.0.1/checkout/1';
const RETURN_URL = 'waxwing://payment/1';

it('opens an ephemeral session that closes at the return URL', async () => {
  await openCheckoutInBrowser(CHECKOUT_URL, RETURN_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, RETURN_URL, { preferEphemeralSession: true });
});

it('does not pass on the result that the browser reports', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: `${RETURN_URL}?paid=true` });

  await expect(openCheckoutInBrowser(CHECKOUT_URL, RETURN_URL)).resolves.toBeUndefined();
});

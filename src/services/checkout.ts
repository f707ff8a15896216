import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens the gateway's page and resolves when it closes. Only the server knows whether the user paid. */
export type OpenCheckout = (checkoutUrl: string, returnUrl: string) => Promise<void>;

export const openCheckoutInBrowser: OpenCheckout = async (checkoutUrl, returnUrl) => {
  // An ephemeral session skips the iOS prompt that asks to "sign in" to the gateway's site.
  await openAuthSessionAsync(checkoutUrl, returnUrl, { preferEphemeralSession: true });
};

import type { OpenCheckout } from '@/services/checkout';

const POLL_INTERVAL_MS = 200;

export const openCheckoutInPopup: OpenCheckout = (checkoutUrl) =>
  new Promise((resolve, reject) => {
    const popup = window.open(checkoutUrl, 'checkout', 'width=390,height=700');
    if (!popup) return reject(new Error('window.open returned null: the browser blocked the pop-up'));
    const timer = setInterval(() => {
      if (!popup.closed) return;
      clearInterval(timer);
      resolve();
    }, POLL_INTERVAL_MS);
  });

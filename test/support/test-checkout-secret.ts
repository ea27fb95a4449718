/** The `checkoutSecret` of the server that the screen and browser tests share. */
export const TEST_CHECKOUT_SECRET = 'test-checkout-secret';

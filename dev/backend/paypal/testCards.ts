/** The cards that the PayPal stand-in accepts, with any expiry date and security code. */
export const TEST_CARDS = {
  success: { number: '4111111111111111', description: 'Payment succeeds' },
  declined: { number: '4000000000000002', description: 'Declined (422 INSTRUMENT_DECLINED)' },
  captureDeclined: { number: '4000000000000010', description: 'Declined (201 with DECLINED)' },
  pending: { number: '4000000000000028', description: 'Capture stays pending until settled' },
  authenticationPassed: { number: '4000000000000036', description: '3-D Secure passes' },
  authenticationFailed: { number: '4000000000000044', description: '3-D Secure fails' },
};

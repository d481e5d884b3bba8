/** The only credentials that the stand-ins accept. They open nothing else. */
export const FAKE_PAYPAL_CREDENTIALS = {
  clientId: 'fake-paypal-client-id',
  clientSecret: 'fake-paypal-client-secret',
  webhookId: 'FAKEWEBHOOKID0001',
};
export const FAKE_CARRIER_API_KEY = 'fake-carrier-api-key';
export const FAKE_CARRIER_CALLBACK_SECRET = 'fake-carrier-callback-secret';
export const FAKE_PUSH_SECRET = 'fake-push-secret';
export const FAKE_SMTP_SENDER = 'Farhop <orders@farhop.example>';

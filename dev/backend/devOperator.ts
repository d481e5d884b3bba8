/** The operator's test login. It exists only in the Auth emulator. */
export const DEV_OPERATOR = { email: 'operator@farhop.example', password: 'farhop-dev-operator' };

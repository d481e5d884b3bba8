import { IdSchema, LocaleSchema } from '@farhop/core';
import * as v from 'valibot';

import { createStoredState } from './storage/createStoredState';

const PreferencesSchema = v.object({
  /** Null until the traveller chooses one or a link supplies one; the phone's locale applies meanwhile. */
  locale: v.nullable(LocaleSchema),
  /** The text of Checkout's e-mail field. */
  emailDraft: v.string(),
  nicknames: v.record(IdSchema, v.string()),
  /** Set when the server refuses a stored token, until the invalid-link screen has been shown. */
  hasUnseenRevocation: v.boolean(),
});

export const preferences = createStoredState('preferences', PreferencesSchema, {
  locale: null,
  emailDraft: '',
  nicknames: {},
  hasUnseenRevocation: false,
});

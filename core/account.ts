import { boolean } from 'yup';

import { isOperationResult } from './api/client';
import type { Schemas } from './api/types';
import { defineStoredValue, type StoredValue } from './storage';

export type User = Schemas['User'];

/** The account that the `account/` values on this device belong to. It outlives a 401. */
export const userValue: StoredValue<User | null> = {
  key: 'account/user',
  defaultValue: null,
  isValid: (value) => isOperationResult('get_me', value),
};

/** Set before deletion is requested, so that a lost response still ends in a cleared device. */
export const deletionPendingValue = defineStoredValue(
  'account/deletionPending',
  boolean().required(),
  false,
);

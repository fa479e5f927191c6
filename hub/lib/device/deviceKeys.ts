// Homey persists these keys with each device, so they never change.

export const DRIVER_ID = 'person';

export const STORE_KEYS = {state: 'state', syncToken: 'syncToken'} as const;

export const SETTING_IDS = {
  directUrl: 'directUrl',
  remoteUrl: 'remoteUrl',
  maxEventAge: 'maxEventAgeMinutes',
} as const;

/** The capabilities that a device has from the start. */
export const FIXED_CAPABILITY_IDS = {
  lastSync: 'last_sync',
  replaceToken: 'button.replace_token',
  eraseData: 'button.erase_data',
} as const;

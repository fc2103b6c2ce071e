/** The URL path at which the simulator's server returns the emulators' settings as JSON. */
export const FIREBASE_SETTINGS_PATH = '/firebase-settings'

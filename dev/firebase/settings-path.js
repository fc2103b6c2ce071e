/** Where the simulator's server gives the emulators' settings. */
export const FIREBASE_SETTINGS_PATH = '/firebase-settings'

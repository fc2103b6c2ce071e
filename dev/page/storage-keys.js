// The page's localStorage keys.

export const PHONES_STORAGE_KEY = 'tallycut-simulator/phones'
export const CLOCK_STORAGE_KEY = 'tallycut-simulator/clock'

export const PAIRING_TEXTS = {}

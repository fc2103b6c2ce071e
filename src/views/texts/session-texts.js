export const SESSION_TEXTS = {}

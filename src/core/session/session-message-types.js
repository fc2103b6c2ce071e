export const SESSION_MESSAGE_TYPES = {}

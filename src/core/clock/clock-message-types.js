export const CLOCK_MESSAGE_TYPES = {}

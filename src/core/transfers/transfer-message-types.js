export const TRANSFER_MESSAGE_TYPES = {}

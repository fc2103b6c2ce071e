export const TRANSFER_TEXTS = {}

export const LINK_TEXTS = {}

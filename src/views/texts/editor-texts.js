export const EDITOR_TEXTS = {}

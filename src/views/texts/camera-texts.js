export const CAMERA_TEXTS = {}

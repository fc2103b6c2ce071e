// The fields that a take has in its record, in its journal and in messages.

import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

export const TAKE_FPS_SCHEMA = { enum: TAKE_FPS_VALUES }
export const ORIENTATION_SCHEMA = { enum: ['landscape', 'portrait'] }
export const MARKER_SOURCE_SCHEMA = { enum: ['voice', 'button', 'watch'] }

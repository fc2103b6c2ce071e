// The fields that a take has in its record, in its journal and in messages.

import { defineEnum } from '#core/foundation/common/schema.js'
import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

export const TAKE_FPS_SCHEMA = defineEnum(TAKE_FPS_VALUES)
export const ORIENTATION_SCHEMA = defineEnum(['landscape', 'portrait'])
export const MARKER_SOURCE_SCHEMA = defineEnum(['voice', 'button', 'watch'])

// The one table of messages that peers exchange. A type that is absent here is refused.

import { AUDIO_LEVEL_MESSAGE_TYPES } from './audio-levels/audio-level-message-types.js'
import { CLOCK_MESSAGE_TYPES } from './clock/clock-message-types.js'
import { FILE_MESSAGE_TYPES } from './file-protocol/file-message-types.js'
import { MEMBERSHIP_MESSAGE_TYPES } from './membership/membership-message-types.js'
import { MIXER_MESSAGE_TYPES } from './mixer/mixer-message-types.js'
import { PREVIEW_MESSAGE_TYPES } from './previews/preview-message-types.js'
import { ROUTE_MESSAGE_TYPES } from './route/route-message-types.js'
import { SESSION_MESSAGE_TYPES } from './session/session-message-types.js'
import { TRANSFER_MESSAGE_TYPES } from './transfers/transfer-message-types.js'
import { VOICE_MESSAGE_TYPES } from './voice/voice-message-types.js'

export const MESSAGE_TYPES = {
  ...AUDIO_LEVEL_MESSAGE_TYPES,
  ...CLOCK_MESSAGE_TYPES,
  ...FILE_MESSAGE_TYPES,
  ...MEMBERSHIP_MESSAGE_TYPES,
  ...MIXER_MESSAGE_TYPES,
  ...PREVIEW_MESSAGE_TYPES,
  ...ROUTE_MESSAGE_TYPES,
  ...SESSION_MESSAGE_TYPES,
  ...TRANSFER_MESSAGE_TYPES,
  ...VOICE_MESSAGE_TYPES
}

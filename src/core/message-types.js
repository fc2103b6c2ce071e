// The one table of messages that peers exchange. A type that is absent here is ignored.

import { CLOCK_EVIDENCE_MESSAGE_TYPES } from './device/clock-evidence/clock-series.js'
import { mapValues } from './foundation/common/objects.js'
import { COPY_MESSAGE_TYPES } from './library/copies/copy-message-types.js'
import { TRANSFER_MESSAGE_TYPES } from './library/transfers/transfer-message-types.js'
import { VAULT_MESSAGE_TYPES } from './library/vault/vault-sync.js'
import { wrapTransferMessageTypes } from './library/vault/vault-transfers.js'
import { CLOCK_MESSAGE_TYPES } from './link/clock/clock-message-types.js'
import { FILE_MESSAGE_TYPES } from './link/file-protocol/file-message-types.js'
import { MEMBERSHIP_MESSAGE_TYPES } from './peers/membership/membership-message-types.js'
import { ROUTE_MESSAGE_TYPES } from './peers/route/route-message-types.js'
import { AUDIO_LEVEL_MESSAGE_TYPES } from './realtime/audio-levels/audio-level-message-types.js'
import { CAMERA_CONTROL_MESSAGE_TYPES } from './realtime/camera-control/camera-control-message-types.js'
import { MIXER_MESSAGE_TYPES } from './realtime/mixer/mixer-message-types.js'
import { PREVIEW_MESSAGE_TYPES } from './realtime/previews/preview-message-types.js'
import { VOICE_MESSAGE_TYPES } from './realtime/voice/voice-message-types.js'
import { SESSION_MESSAGE_TYPES } from './shoot/session/session-message-types.js'

const requireCapability = (capability, messageTypes) =>
  mapValues(messageTypes, (definition) => ({ ...definition, capability }))

export const MESSAGE_TYPES = {
  ...CLOCK_EVIDENCE_MESSAGE_TYPES,
  ...CLOCK_MESSAGE_TYPES,
  ...FILE_MESSAGE_TYPES,
  ...MEMBERSHIP_MESSAGE_TYPES,
  ...ROUTE_MESSAGE_TYPES,
  ...SESSION_MESSAGE_TYPES,
  ...VAULT_MESSAGE_TYPES,
  ...wrapTransferMessageTypes(TRANSFER_MESSAGE_TYPES),
  ...requireCapability('audio-levels', AUDIO_LEVEL_MESSAGE_TYPES),
  ...requireCapability('copy-reports', COPY_MESSAGE_TYPES),
  ...requireCapability('camera-control', CAMERA_CONTROL_MESSAGE_TYPES),
  ...requireCapability('group-photo', VOICE_MESSAGE_TYPES),
  ...requireCapability('mixer', MIXER_MESSAGE_TYPES),
  ...requireCapability('previews', PREVIEW_MESSAGE_TYPES)
}

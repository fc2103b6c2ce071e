// Monitor audio is 16 kHz mono 16-bit PCM. A `mixer/request` leases the audio of its `slots` and is repeated each
// second. A lease that is not renewed ends within 4 s, and an empty list ends it at once.

import { HOST_ROLES } from '#core/foundation/common/roles.js'
import { COUNT_SCHEMA, defineArray, defineObject, INSTANT_SCHEMA, SLOT_SCHEMA } from '#core/foundation/common/schema.js'
import { SLOTS } from '#core/foundation/common/slots.js'

const SLOTS_SCHEMA = defineArray(SLOT_SCHEMA, SLOTS.length)
// The camera service's longest chunk, 100 ms.
const MAX_CHUNK_BYTES = 3200

export const MIXER_MESSAGE_TYPES = {
  'mixer/request': {
    channel: 'control',
    senders: [...HOST_ROLES, 'remote'],
    schema: defineObject({ slots: SLOTS_SCHEMA })
  },
  'mixer/status': { channel: 'control', senders: HOST_ROLES, schema: defineObject({ bluetoothSlots: SLOTS_SCHEMA }) },
  'mixer/chunk': {
    channel: 'audio',
    senders: [...HOST_ROLES, 'camera'],
    // `capturedAtUs` is on the camera's own clock, also when relayed.
    schema: defineObject({ slot: SLOT_SCHEMA, sequence: COUNT_SCHEMA, capturedAtUs: INSTANT_SCHEMA }),
    maxPayloadBytes: MAX_CHUNK_BYTES
  }
}

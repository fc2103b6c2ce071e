import { HOST_ROLES } from '#core/foundation/common/roles.js'
import { defineNumber, defineObject, SLOT_SCHEMA } from '#core/foundation/common/schema.js'
import { SILENCE_DBFS } from '#core/foundation/services/camera.js'

const DBFS_SCHEMA = defineNumber(SILENCE_DBFS, 0)
const LEVEL_PROPERTIES = { rmsDbfs: DBFS_SCHEMA, peakDbfs: DBFS_SCHEMA }

export const AUDIO_LEVEL_MESSAGE_TYPES = {
  'level/report': { channel: 'control', senders: ['camera'], schema: defineObject(LEVEL_PROPERTIES) },
  'level/relay': {
    channel: 'control',
    senders: HOST_ROLES,
    schema: defineObject({ slot: SLOT_SCHEMA, ...LEVEL_PROPERTIES })
  }
}

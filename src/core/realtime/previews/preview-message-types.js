import { HOST_ROLES } from '#core/foundation/common/roles.js'
import {
  defineEnum, defineInteger, defineNullable, defineNumber, defineObject, INSTANT_SCHEMA
} from '#core/foundation/common/schema.js'
import { COLOURS } from '#core/foundation/services/camera-settings.js'

const EDGE_SCHEMA = defineInteger(16, 960)

/** A camera stops sending this long after the last request, so a lost host costs it nothing. */
export const PREVIEW_LEASE_MS = 3500
export const MAX_PREVIEW_BYTES = 60_000

export const PREVIEW_MESSAGE_TYPES = {
  'preview/request': {
    channel: 'control',
    senders: HOST_ROLES,
    schema: defineObject({
      format: defineNullable(defineObject({
        maxEdgePx: EDGE_SCHEMA,
        fps: defineInteger(1, 30),
        quality: defineNumber(0, 1)
      }))
    })
  },
  'preview/frame': {
    channel: 'preview',
    senders: ['camera'],
    schema: defineObject({ capturedAtUs: INSTANT_SCHEMA }, { colour: defineEnum(COLOURS) }),
    maxPayloadBytes: MAX_PREVIEW_BYTES
  }
}

// The CameraSettings that the user chose: their defaults and their stored form.

import { defineNullable, defineObject, defineString } from '#core/foundation/common/schema.js'
import { BUILT_IN_MICROPHONE_ID, CODECS, COLOURS, RESOLUTIONS } from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

export const DEFAULT_CAMERA_SETTINGS = {
  lensId: null,
  resolution: '4K',
  fps: 30,
  colour: 'SDR',
  codec: 'HEVC',
  iso: 'auto',
  shutterMode: 'angle',
  shutter: 180,
  wbKelvin: 'auto',
  tint: 0,
  focus: 'auto',
  micId: BUILT_IN_MICROPHONE_ID,
  destination: 'internal'
}

const allowAuto = (schema) => ({ anyOf: [{ const: 'auto' }, schema] })

export const CAMERA_SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({
    lensId: defineNullable(defineString(256)),
    resolution: { enum: RESOLUTIONS },
    fps: { enum: CAMERA_FPS_VALUES },
    colour: { enum: COLOURS },
    codec: { enum: CODECS },
    iso: allowAuto({ type: 'integer', minimum: 1 }),
    shutterMode: { enum: ['speed', 'angle'] },
    shutter: { type: 'number', exclusiveMinimum: 0 },
    wbKelvin: allowAuto({ type: 'integer', minimum: 2000, maximum: 10_000 }),
    tint: { type: 'integer', minimum: -150, maximum: 150 },
    focus: allowAuto({ type: 'number', minimum: 0, maximum: 1 }),
    micId: defineString(256),
    destination: { enum: ['internal', 'ssd'] }
  })
}

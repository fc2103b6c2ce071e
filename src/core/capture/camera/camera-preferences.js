// The CameraSettings that the user chose: their defaults and their stored form.

import {
  defineEnum, defineInteger, defineLiteral, defineNullable, defineNumber, defineObject, defineString, defineUnion
} from '#core/foundation/common/schema.js'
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

const allowAuto = (schema) => defineUnion([defineLiteral('auto'), schema])

export const CAMERA_SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({
    lensId: defineNullable(defineString(256)),
    resolution: defineEnum(RESOLUTIONS),
    fps: defineEnum(CAMERA_FPS_VALUES),
    colour: defineEnum(COLOURS),
    codec: defineEnum(CODECS),
    iso: allowAuto(defineInteger(1)),
    shutterMode: defineEnum(['speed', 'angle']),
    shutter: defineNumber(Number.MIN_VALUE),
    wbKelvin: allowAuto(defineInteger(2000, 10_000)),
    tint: defineInteger(-150, 150),
    focus: allowAuto(defineNumber(0, 1)),
    micId: defineString(256),
    destination: defineEnum(['internal', 'ssd'])
  })
}

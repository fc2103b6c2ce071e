// The CameraSettings that the user chose: their defaults and their stored form.

import {
  defineEnum, defineInteger, defineNullable, defineNumber, defineObject, defineString, defineUnion
} from '#core/foundation/common/schema.js'
import {
  BUILT_IN_MICROPHONE_ID, CODECS, COLOURS, KELVIN_RANGE, ORIENTATION_MODES, RESOLUTIONS, TINT_RANGE
} from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

const VERSION_2_DEFAULTS = { orientation: 'auto', zoom: 1, exposureBias: 0, meteringPoint: null }

export const DEFAULT_CAMERA_SETTINGS = {
  ...VERSION_2_DEFAULTS,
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

const allowModes = (schema) => defineUnion([defineEnum(['auto', 'locked']), schema])

export const POINT_SCHEMA = defineObject({ x: defineNumber(0, 1), y: defineNumber(0, 1) })

export const CAMERA_SETTINGS_FORMAT = {
  version: 2,
  migrations: { 1: (settings) => ({ ...VERSION_2_DEFAULTS, ...settings }) },
  schema: defineObject({
    lensId: defineNullable(defineString(256)),
    resolution: defineEnum(RESOLUTIONS),
    fps: defineEnum(CAMERA_FPS_VALUES),
    colour: defineEnum(COLOURS),
    codec: defineEnum(CODECS),
    orientation: defineEnum(ORIENTATION_MODES),
    zoom: defineNumber(1, 100),
    exposureBias: defineNumber(-8, 8),
    meteringPoint: defineNullable(POINT_SCHEMA),
    iso: allowModes(defineInteger(1)),
    shutterMode: defineEnum(['speed', 'angle']),
    shutter: defineNumber(Number.MIN_VALUE),
    wbKelvin: allowModes(defineInteger(...KELVIN_RANGE)),
    tint: defineInteger(...TINT_RANGE),
    focus: allowModes(defineNumber(0, 1)),
    micId: defineString(256),
    destination: defineEnum(['internal', 'ssd'])
  })
}

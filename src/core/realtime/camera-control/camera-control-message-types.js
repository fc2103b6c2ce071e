// The commands with which a host controls a camera. Each is an operation of camera-operations.js.

import { CAMERA_SETTINGS_FORMAT, POINT_SCHEMA } from '#core/capture/camera/camera-preferences.js'
import { HOST_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, defineArray, defineEnum, defineInteger, defineNullable, defineNumber, defineObject, defineString
} from '#core/foundation/common/schema.js'
import { KELVIN_RANGE, MODE_KEYS } from '#core/foundation/services/camera-settings.js'
import { ORIENTATION_SCHEMA } from '#core/library/takes/take-format.js'

const MAX_LIST_LENGTH = 32
const NAME_SCHEMA = defineString(256)
const ISO_SCHEMA = defineNumber(1)
const SHUTTER_US_SCHEMA = defineNumber(Number.MIN_VALUE)

// The session sets the rate. Choosing a drive, or a codec that fills one, needs someone at the camera.
const { fps, codec, destination, ...SETTING_SCHEMAS } = CAMERA_SETTINGS_FORMAT.schema.entries

const LIGHT_PROPERTIES = {
  shutterUs: defineNullable(SHUTTER_US_SCHEMA),
  wbKelvin: defineNullable(defineInteger(...KELVIN_RANGE)),
  tint: defineNullable(SETTING_SCHEMAS.tint)
}

const REPORT_SCHEMA = defineObject({
  settings: CAMERA_SETTINGS_FORMAT.schema,
  orientation: ORIENTATION_SCHEMA,
  metering: defineObject({
    ...LIGHT_PROPERTIES, iso: defineNullable(ISO_SCHEMA), focus: defineNullable(defineNumber(0, 1))
  }),
  lens: defineObject({
    maxZoom: SETTING_SCHEMAS.zoom,
    exposureBias: defineNullable(
      defineObject({ min: defineNumber(-64, 0), max: defineNumber(0, 64), step: defineNumber(0.01, 8) })),
    manualExposure: defineNullable(defineObject({
      minIso: defineNumber(0), maxIso: ISO_SCHEMA, minShutterUs: defineNumber(0), maxShutterUs: SHUTTER_US_SCHEMA
    })),
    supportsManualWhiteBalance: BOOLEAN_SCHEMA,
    supportsManualFocus: BOOLEAN_SCHEMA
  }),
  lenses: defineArray(defineObject({ id: NAME_SCHEMA, kind: NAME_SCHEMA }), MAX_LIST_LENGTH),
  microphones: defineArray(defineObject({ id: NAME_SCHEMA, name: NAME_SCHEMA, kind: NAME_SCHEMA }), MAX_LIST_LENGTH)
})

const defineCommand = (properties) => ({
  channel: 'control',
  senders: HOST_ROLES,
  isCommand: true,
  schema: defineObject(properties),
  resultSchema: defineObject({ report: REPORT_SCHEMA, unmetKeys: defineArray(NAME_SCHEMA, MAX_LIST_LENGTH) })
})

export const CAMERA_CONTROL_MESSAGE_TYPES = {
  'camera-control/read': defineCommand({}),
  'camera-control/adjust': defineCommand({
    changes: defineObject({}, SETTING_SCHEMAS),
    manualKeys: defineArray(defineEnum(MODE_KEYS), MODE_KEYS.length)
  }),
  'camera-control/meter': defineCommand({ point: POINT_SCHEMA, shouldLock: BOOLEAN_SCHEMA }),
  'camera-control/match': defineCommand({
    ...LIGHT_PROPERTIES, shutterMode: SETTING_SCHEMAS.shutterMode, colour: SETTING_SCHEMAS.colour
  })
}

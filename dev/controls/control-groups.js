// Every control of a simulated phone, in the order of its panel. A stand-in reads the values by name.
//
// A group is `{ title, getDefaults(phoneNumber), controls: [{ name, label, Input, restartsApp? }] }`.

import { APP_CONTROLS } from './app-controls.js'
import { AUDIO_CONTROLS } from './audio-controls.js'
import { CAMERA_CONTROLS } from './camera-controls.js'
import { CLOCK_CONTROLS } from './clock-controls.jsx'
import { LINK_CONTROLS } from './link-controls.js'
import { POWER_CONTROLS } from './power-controls.js'
import { STORAGE_CONTROLS } from './storage-controls.js'
import { STORE_CONTROLS } from './store-controls.js'
import { VOICE_CONTROLS } from './voice-controls.js'

export const CONTROL_GROUPS = [
  APP_CONTROLS,
  STORE_CONTROLS,
  LINK_CONTROLS,
  CAMERA_CONTROLS,
  AUDIO_CONTROLS,
  VOICE_CONTROLS,
  POWER_CONTROLS,
  CLOCK_CONTROLS,
  STORAGE_CONTROLS
]

export const getDefaultControls = (phoneNumber) =>
  Object.assign({}, ...CONTROL_GROUPS.map((group) => group.getDefaults(phoneNumber)))

export const findControl = (name) =>
  CONTROL_GROUPS.flatMap(({ controls }) => controls).find((control) => control.name === name)

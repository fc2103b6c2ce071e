// The Redux store. Preview frames, audio and the running timecode bypass it.

import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { autoSwitchSlice } from './auto-switch/auto-switch-slice.js'
import { cameraSlice } from './camera/camera-slice.js'
import { desktopAccessSlice } from './desktop-access/desktop-access-slice.js'
import { deviceStatusSlice } from './device-status/device-status-slice.js'
import { devicesSlice } from './devices/devices-slice.js'
import { entitlementSlice } from './entitlement/entitlement-slice.js'
import { exportSlice } from './export/export-slice.js'
import { lutsSlice } from './luts/luts-slice.js'
import { membershipSlice } from './membership/membership-slice.js'
import { mixerSlice } from './mixer/mixer-slice.js'
import { monitoringSlice } from './monitoring/monitoring-slice.js'
import { noticesSlice } from './notices/notices-slice.js'
import { pairingSlice } from './pairing/pairing-slice.js'
import { photosSlice } from './photos/photos-slice.js'
import { recordingsSlice } from './recordings/recordings-slice.js'
import { routeSlice } from './route/route-slice.js'
import { sessionSlice } from './session/session-slice.js'
import { switcherSettingsSlice } from './switcher/switcher-settings-slice.js'
import { takesSlice } from './takes/takes-slice.js'
import { transfersSlice } from './transfers/transfers-slice.js'
import { vaultSlice } from './vault/vault-slice.js'
import { voiceSlice } from './voice/voice-slice.js'

const reducer = combineSlices(
  autoSwitchSlice,
  cameraSlice,
  desktopAccessSlice,
  deviceStatusSlice,
  devicesSlice,
  entitlementSlice,
  exportSlice,
  lutsSlice,
  membershipSlice,
  mixerSlice,
  monitoringSlice,
  noticesSlice,
  pairingSlice,
  photosSlice,
  recordingsSlice,
  routeSlice,
  sessionSlice,
  switcherSettingsSlice,
  takesSlice,
  transfersSlice,
  vaultSlice,
  voiceSlice
)

// Controllers hold every side effect, so there is no middleware.
export const createStore = () => configureStore({ reducer, middleware: () => [], devTools: false })

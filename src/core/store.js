// The Redux store. Preview frames, audio and the running timecode bypass it.

import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { cameraSlice } from './capture/camera/camera-slice.js'
import { lutsSlice } from './capture/luts/luts-slice.js'
import { monitoringSlice } from './capture/monitoring/monitoring-slice.js'
import { photosSlice } from './capture/photos/photos-slice.js'
import { recordingsSlice } from './capture/recordings/recordings-slice.js'
import { clockEvidenceSlice } from './device/clock-evidence/clock-evidence-slice.js'
import { deviceStatusSlice } from './device/device-status/device-status-slice.js'
import { devicesSlice } from './device/devices/devices-slice.js'
import { entitlementSlice } from './device/entitlement/entitlement-slice.js'
import { exportSlice } from './editing/export/export-slice.js'
import { createSubscriptionRunner } from './foundation/common/store-subscription.js'
import { noticesSlice } from './foundation/notices/notices-slice.js'
import { storagePolicySlice } from './foundation/storage/storage-policy-slice.js'
import { desktopAccessSlice } from './library/desktop-access/desktop-access-slice.js'
import { projectsSlice } from './library/projects/projects-slice.js'
import { takesSlice } from './library/takes/takes-slice.js'
import { transfersSlice } from './library/transfers/transfers-slice.js'
import { vaultSlice } from './library/vault/vault-slice.js'
import { membershipSlice } from './peers/membership/membership-slice.js'
import { pairingSlice } from './peers/pairing/pairing-slice.js'
import { routeSlice } from './peers/route/route-slice.js'
import { autoSwitchSlice } from './realtime/auto-switch/auto-switch-slice.js'
import { cameraControlSlice } from './realtime/camera-control/camera-control-slice.js'
import { mixerSlice } from './realtime/mixer/mixer-slice.js'
import { voiceSlice } from './realtime/voice/voice-slice.js'
import { sessionSlice } from './shoot/session/session-slice.js'
import { switcherSettingsSlice } from './shoot/switcher/switcher-settings-slice.js'

const reducer = combineSlices(
  autoSwitchSlice,
  cameraControlSlice,
  cameraSlice,
  clockEvidenceSlice,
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
  projectsSlice,
  recordingsSlice,
  routeSlice,
  sessionSlice,
  storagePolicySlice,
  switcherSettingsSlice,
  takesSlice,
  transfersSlice,
  vaultSlice,
  voiceSlice
)

// Controllers hold every side effect, so there is no middleware.
export const createStore = ({ logger }) => configureStore({
  reducer,
  middleware: () => [],
  enhancers: () => [createSubscriptionRunner({ logger })],
  devTools: false
})

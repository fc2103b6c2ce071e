// Builds the store and every controller from a set of services. It is the whole app without its screens, and it
// outlives them: a rendering error never stops a recording.

import { createAudioLevelsController } from './audio-levels/audio-levels-controller.js'
import { createAutoSwitchController } from './auto-switch/auto-switch-controller.js'
import { createCameraController } from './camera/camera-controller.js'
import { createClockSync } from './clock/clock-sync.js'
import { createDesktopAccessController } from './desktop-access/desktop-access-controller.js'
import { createDeviceStatusController } from './device-status/device-status-controller.js'
import { createDevicesController } from './devices/devices-controller.js'
import { createEditorController } from './editor/editor-controller.js'
import { createEntitlementController } from './entitlement/entitlement-controller.js'
import { createExportController } from './export/export-controller.js'
import { createLinkStatusController } from './link-status/link-status-controller.js'
import { createLutsController } from './luts/luts-controller.js'
import { createMembershipController } from './membership/membership-controller.js'
import { MESSAGE_TYPES } from './message-types.js'
import { createMixerController } from './mixer/mixer-controller.js'
import { createMonitoringController } from './monitoring/monitoring-controller.js'
import { createNoticesController } from './notices/notices-controller.js'
import { createPairingController } from './pairing/pairing-controller.js'
import { createPeerHub } from './peer-hub/peer-hub.js'
import { createPhotosController } from './photos/photos-controller.js'
import { createPreviewsController } from './previews/previews-controller.js'
import { createRecordingsController } from './recordings/recordings-controller.js'
import { createRouteController } from './route/route-controller.js'
import { createSessionController } from './session/session-controller.js'
import { createRecordStore } from './storage/record-store.js'
import { createStore } from './store.js'
import { createSwitcherSettingsController } from './switcher/switcher-settings-controller.js'
import { createTakesController } from './takes/takes-controller.js'
import { createTransfersController } from './transfers/transfers-controller.js'
import { createVaultController } from './vault/vault-controller.js'
import { createVaultStorage } from './vault/vault-storage.js'
import { createVoiceController } from './voice/voice-controller.js'
import { createWakeLockController } from './wake-lock/wake-lock-controller.js'
import { createWatchController } from './watch/watch-controller.js'

// In dependency order: each factory also receives the controllers above it.
const CONTROLLER_FACTORIES = {
  notices: createNoticesController,
  entitlement: createEntitlementController,
  deviceStatus: createDeviceStatusController,
  devices: createDevicesController,
  membership: createMembershipController,
  wakeLock: createWakeLockController,
  pairing: createPairingController,
  route: createRouteController,
  linkStatus: createLinkStatusController,
  takes: createTakesController,
  camera: createCameraController,
  luts: createLutsController,
  monitoring: createMonitoringController,
  recordings: createRecordingsController,
  vault: createVaultController,
  photos: createPhotosController,
  transfers: createTransfersController,
  session: createSessionController,
  switcherSettings: createSwitcherSettingsController,
  previews: createPreviewsController,
  audioLevels: createAudioLevelsController,
  mixer: createMixerController,
  autoSwitch: createAutoSwitchController,
  editor: createEditorController,
  exporter: createExportController,
  desktopAccess: createDesktopAccessController,
  voice: createVoiceController,
  watch: createWatchController
}

export function createRuntime ({ services: deviceServices }) {
  const { clock, crypto, keyValueStore, logger } = deviceServices
  const controllers = {}
  const reportError = (error) => controllers.notices.reportError(error)

  const store = createStore()
  const { services, vaultStorage } = createVaultStorage({ store, services: deviceServices })
  const recordStore = createRecordStore({ keyValueStore, clock, onUnreadableRecord: reportError })
  const hub = createPeerHub({ clock, crypto, logger, messageTypes: MESSAGE_TYPES })
  const clockSync = createClockSync({ clock, hub })

  for (const [name, createController] of Object.entries(CONTROLLER_FACTORIES)) {
    controllers[name] = createController({ store, services, recordStore, hub, clockSync, vaultStorage, ...controllers })
  }

  return {
    store,
    services,
    controllers,
    hub,

    /** Loads stored state. A feature that fails to load is reported, and the others still start. */
    async initialize () {
      for (const controller of Object.values(controllers)) {
        try {
          await controller.initialize?.()
        } catch (error) {
          reportError(error)
        }
      }
    },

    dispose () {
      for (const controller of Object.values(controllers).reverse()) controller.dispose?.()
      clockSync.dispose()
      hub.dispose()
    }
  }
}

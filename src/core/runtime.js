// Builds the store and every controller from a set of services. It is the whole app without its screens, and it
// outlives them: a rendering error never stops a recording.

import { createCameraController } from './capture/camera/camera-controller.js'
import { createLutsController } from './capture/luts/luts-controller.js'
import { createMonitoringController } from './capture/monitoring/monitoring-controller.js'
import { createPhotosController } from './capture/photos/photos-controller.js'
import { createRecordingsController } from './capture/recordings/recordings-controller.js'
import { createDeviceStatusController } from './device/device-status/device-status-controller.js'
import { createDevicesController } from './device/devices/devices-controller.js'
import { createEntitlementController } from './device/entitlement/entitlement-controller.js'
import { createEditorController } from './editing/editor/editor-controller.js'
import { createExportController } from './editing/export/export-controller.js'
import { createNoticesController } from './foundation/notices/notices-controller.js'
import { createRecordStore } from './foundation/storage/record-store.js'
import { createDesktopAccessController } from './library/desktop-access/desktop-access-controller.js'
import { createTakesController } from './library/takes/takes-controller.js'
import { createTransfersController } from './library/transfers/transfers-controller.js'
import { createVaultController } from './library/vault/vault-controller.js'
import { createVaultStorage } from './library/vault/vault-storage.js'
import { createClockSync } from './link/clock/clock-sync.js'
import { createPeerHub } from './link/peer-hub/peer-hub.js'
import { MESSAGE_TYPES } from './message-types.js'
import { createLinkStatusController } from './peers/link-status/link-status-controller.js'
import { createMembershipController } from './peers/membership/membership-controller.js'
import { createPairingController } from './peers/pairing/pairing-controller.js'
import { createRouteController } from './peers/route/route-controller.js'
import { createWakeLockController } from './peers/wake-lock/wake-lock-controller.js'
import { createAudioLevelsController } from './realtime/audio-levels/audio-levels-controller.js'
import { createAutoSwitchController } from './realtime/auto-switch/auto-switch-controller.js'
import { createMixerController } from './realtime/mixer/mixer-controller.js'
import { createPreviewsController } from './realtime/previews/previews-controller.js'
import { createVoiceController } from './realtime/voice/voice-controller.js'
import { createWatchController } from './realtime/watch/watch-controller.js'
import { createSessionController } from './shoot/session/session-controller.js'
import { createSwitcherSettingsController } from './shoot/switcher/switcher-settings-controller.js'
import { createStore } from './store.js'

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

  const store = createStore({ logger })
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

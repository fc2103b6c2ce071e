// Builds the store and every controller from a set of services. It is the whole app without its screens, and it
// outlives them: a rendering error never stops a recording.

import { createCameraController } from './capture/camera/camera-controller.js'
import { createLutsController } from './capture/luts/luts-controller.js'
import { createMonitoringController } from './capture/monitoring/monitoring-controller.js'
import { createPhotosController } from './capture/photos/photos-controller.js'
import { createRecordingPlacementController } from './capture/recordings/clip-timing.js'
import { createOrientationLockController } from './capture/recordings/orientation-lock-controller.js'
import { RECORDING_COLLECTION } from './capture/recordings/recording-library.js'
import { createRecordingsController } from './capture/recordings/recordings-controller.js'
import { createClockEvidenceController } from './device/clock-evidence/clock-evidence-controller.js'
import { createDeviceStatusController } from './device/device-status/device-status-controller.js'
import { createDevicesController } from './device/devices/devices-controller.js'
import { createEntitlementController } from './device/entitlement/entitlement-controller.js'
import { createAudioAlignmentController } from './editing/audio-alignment/audio-alignment-controller.js'
import { createEditorController } from './editing/editor/editor-controller.js'
import { createExportController } from './editing/export/export-controller.js'
import { measureClipGains } from './editing/loudness/clip-gains.js'
import { createLoudnessController } from './editing/loudness/loudness-controller.js'
import { createNoticesController } from './foundation/notices/notices-controller.js'
import { createRecordStore } from './foundation/storage/record-store.js'
import { createCopiesController } from './library/copies/copies-controller.js'
import { createDesktopAccessController } from './library/desktop-access/desktop-access-controller.js'
import { createProjectsController } from './library/projects/projects-controller.js'
import { createLevelsController } from './library/levels/levels-controller.js'
import { selectClipFields } from './library/takes/clip-fields.js'
import { createTakePlacementController } from './library/takes/take-placement.js'
import { createTakeRecoveryController } from './library/takes/take-recovery.js'
import { createTakesController, TAKE_COLLECTION } from './library/takes/takes-controller.js'
import { createThumbnailsController } from './library/thumbnails/thumbnails-controller.js'
import { createTransferCommands, createTransfersController } from './library/transfers/transfers-controller.js'
import { createVaultCollection } from './library/vault/vault-collection.js'
import { createVaultController } from './library/vault/vault-controller.js'
import { selectLockedPaths, selectVaultItems } from './library/vault/vault-items.js'
import { createVaultStorage } from './library/vault/vault-storage.js'
import { wrapTransferCommands } from './library/vault/vault-transfers.js'
import { createClockSync } from './link/clock/clock-sync.js'
import { PROTOCOL } from './link/handshake/protocol.js'
import { createPeerHub } from './link/peer-hub/peer-hub.js'
import { MESSAGE_TYPES } from './message-types.js'
import { createLinkStatusController } from './peers/link-status/link-status-controller.js'
import { createMembershipController } from './peers/membership/membership-controller.js'
import { createPairingController } from './peers/pairing/pairing-controller.js'
import { createRouteController } from './peers/route/route-controller.js'
import { createWakeLockController } from './peers/wake-lock/wake-lock-controller.js'
import { createAudioLevelsController } from './realtime/audio-levels/audio-levels-controller.js'
import { createAutoSwitchController } from './realtime/auto-switch/auto-switch-controller.js'
import { createSpeakerDetector } from './realtime/auto-switch/speaker-detector.js'
import { createBackgroundController } from './realtime/background/background-controller.js'
import { createCameraControlController } from './realtime/camera-control/camera-control-controller.js'
import { createDiagnosticsController } from './realtime/diagnostics/diagnostics-controller.js'
import { createMixerController } from './realtime/mixer/mixer-controller.js'
import { createPreviewsController } from './realtime/previews/previews-controller.js'
import { createNoticeExpiryController } from './realtime/problems/notice-expiry-controller.js'
import { createVoiceController } from './realtime/voice/voice-controller.js'
import { createWatchController } from './realtime/watch/watch-controller.js'
import { createSessionController } from './shoot/session/session-controller.js'
import { selectCameras, selectIsRolling, selectRollingTake } from './shoot/session/session-selectors.js'
import { createSwitcherSettingsController } from './shoot/switcher/switcher-settings-controller.js'
import { createStore } from './store.js'

/** `getBackgroundText` gives the words of Android's notification, which must not depend on a mounted view. */
export function createRuntime ({ services: deviceServices, getBackgroundText }) {
  const {
    billing, clock, crypto, encryptedStore, keyValueStore, link, logger, protocol = PROTOCOL, seatLoans, secretStore,
    system
  } = deviceServices

  // foundation
  const store = createStore({ logger })
  const notices = createNoticesController({ store, logger })
  const recordStore = createRecordStore({ keyValueStore, clock, onUnreadableRecord: notices.reportError })

  // The vault wraps every service that takes a path, so no feature gets the device's own.
  const vaultStorage = createVaultStorage({
    store,
    clock,
    crypto,
    logger,
    secretStore,
    system,
    biometrics: deviceServices.biometrics,
    documentPicker: deviceServices.documentPicker,
    encryptedStore: deviceServices.encryptedStore,
    mediaStore: deviceServices.mediaStore,
    photoLibrary: deviceServices.photoLibrary,
    shareSheet: deviceServices.shareSheet,
    transcoder: deviceServices.transcoder
  })
  const services = { ...deviceServices, ...vaultStorage.wrappedServices }
  const { camera: cameraService, documentPicker, mediaStore, photoLibrary, shareSheet, transcoder } = services

  // link
  const hub = createPeerHub({ clock, crypto, logger, messageTypes: MESSAGE_TYPES })
  const clockSync = createClockSync({ clock, hub })

  // device
  const entitlement = createEntitlementController({
    store, billing, clock, crypto, encryptedStore, logger, seatLoans, system, recordStore, notices
  })
  const deviceStatus = createDeviceStatusController({
    store, clock, logger, deviceStatus: services.deviceStatus, mediaStore: services.mediaStore
  })
  const devices = createDevicesController({ store, clock, crypto, secretStore, system, protocol, recordStore, notices })
  const clockEvidence = createClockEvidenceController({ store, clock, logger, recordStore, hub, clockSync })

  // peers
  const membership = createMembershipController({
    store, clock, crypto, link, logger, protocol, recordStore, hub, notices, devices
  })
  const wakeLock = createWakeLockController({ store, system })
  const pairing = createPairingController({
    store, clock, crypto, link, logger, protocol, hub, notices, devices, membership
  })
  const route = createRouteController({ store, clock, crypto, link, logger, hub, membership, selectIsRolling })
  const linkStatus = createLinkStatusController({ store, hub, clockSync })

  // capture
  const camera = createCameraController({
    store, cameraService, clock, logger, mediaStore, system, recordStore, notices, deviceStatus
  })
  const luts = createLutsController({ store, clock, crypto, documentPicker, mediaStore, recordStore, notices })
  const monitoring = createMonitoringController({
    store, cameraService, clock, graphics: services.graphics, logger, mediaStore, recordStore, notices
  })
  const recordingCollection =
    createVaultCollection({ store, clock, recordStore, notices, definition: RECORDING_COLLECTION })
  const recordings = createRecordingsController({
    store,
    cameraService,
    clock,
    crypto,
    documentPicker,
    logger,
    mediaStore,
    photoLibrary,
    shareSheet,
    transcoder,
    recordStore,
    collection: recordingCollection,
    notices,
    deviceStatus,
    applyTakeFps: camera.applyTakeFps,
    findClipFields: (path) => selectClipFields(store.getState(), path),
    isAutoSaveAllowed: vaultStorage.isPhotoLibraryAllowed
  })
  const recordingPlacement = createRecordingPlacementController({ store, library: recordings.library })
  const orientationLock = createOrientationLockController({ store, system })
  const photos = createPhotosController({
    store,
    cameraService,
    clock,
    crypto,
    mediaStore,
    recordStore,
    notices,
    library: recordings.library,
    recoverRecordings: recordings.recoverRecordings,
    onRecordingComplete: recordings.handleRecordingComplete,
    isAutoSaveAllowed: vaultStorage.isPhotoLibraryAllowed
  })

  // library
  const takeCollection = createVaultCollection({ store, clock, recordStore, notices, definition: TAKE_COLLECTION })
  const takes = createTakesController({ store, logger, mediaStore, recordStore, collection: takeCollection, notices })
  const projects = createProjectsController({ store, clock, crypto, recordStore, notices })
  const takePlacement = createTakePlacementController({ store, takeWriter: takes.writers.placement })
  const takeRecovery = createTakeRecoveryController({
    store,
    clock,
    logger,
    mediaStore,
    notices,
    format: takeCollection.format,
    createTake: takes.createTake,
    isTakeDeleted: takes.isTakeDeleted
  })
  const vault = createVaultController({
    store,
    biometrics: services.biometrics,
    clock,
    crypto,
    keyValueStore,
    logger,
    system,
    recordStore,
    hub,
    notices,
    wakeLock,
    storage: vaultStorage,
    recordingCollection,
    takeCollection,
    isTakeDeleted: takes.isTakeDeleted,
    selectCameras,
    selectRollingTake
  })
  const transferCommands = wrapTransferCommands({
    store, commands: createTransferCommands({ store, hub }), addTakeToVault: takeCollection.addToVault
  })
  const transfers = createTransfersController({
    store,
    clock,
    crypto,
    logger,
    mediaStore,
    notifications: services.notifications,
    transcoder,
    hub,
    commands: transferCommands,
    library: recordings.library,
    onTakeRebuilt: takeRecovery.onTakeRebuilt,
    takeWriter: takes.writers.collection,
    flushTake: takes.flushTake,
    isTakeDeleted: takes.isTakeDeleted
  })
  const copies = createCopiesController({
    store,
    clock,
    logger,
    recordStore,
    hub,
    commands: transferCommands,
    library: recordings.library,
    takeWriter: takes.writers.copies
  })
  const levels = createLevelsController({
    store, logger, mediaStore, transcoder, takeWriter: takes.writers.levels, selectLockedPaths
  })
  const thumbnails = createThumbnailsController({ store, logger, transcoder, selectLockedPaths })
  const desktopAccess = createDesktopAccessController({
    store,
    clock,
    crypto,
    logger,
    mediaStore,
    devices,
    wakeLock,
    selectLockedPaths,
    wifi: services.link.wifi,
    library: recordings.library,
    loadThumbnail: thumbnails.loadThumbnail,
    // The same steps as an export. A delay that this corrects changes the take, and the desktop then asks again.
    measureClipGains: (take) =>
      audioAlignment.correctTake(take.id).then(() => measureClipGains(take, loudness.prepareAudioPlan))
  })

  // editing
  const loudness = createLoudnessController({ store, clock, transcoder, notices, loadLevels: levels.loadLevels })
  const editor = createEditorController({
    store,
    audio: services.audio,
    clock,
    logger,
    system,
    transcoder,
    notices,
    takeWriter: takes.writers.edit,
    prepareAudioPlan: loudness.prepareAudioPlan,
    discardClip: takes.discardClip,
    levels,
    createSpeakerDetector
  })
  const audioAlignment = createAudioAlignmentController({
    store,
    clock,
    logger,
    transcoder,
    notices,
    takeWriter: takes.writers.audioDelay,
    loadLevels: levels.loadLevels,
    moveClip: editor.moveClip,
    canReadInBackground: (path) => !selectVaultItems(store.getState()).has(path)
  })
  const exporter = createExportController({
    store,
    clock,
    documentPicker,
    logger,
    mediaStore,
    photoLibrary,
    shareSheet,
    system,
    transcoder,
    notices,
    selectLockedPaths,
    takeWriter: takes.writers.export,
    projects,
    setRender: takes.setRender,
    prepareAudioPlan: loudness.prepareAudioPlan,
    measureAudioDelays: audioAlignment.measureDelays,
    assertUnlocked: vaultStorage.assertUnlocked,
    createPartCache: vaultStorage.createPartCache,
    isAutoSaveAllowed: vaultStorage.isPhotoLibraryAllowed
  })

  // shoot
  const session = createSessionController({
    store,
    clock,
    crypto,
    haptics: services.haptics,
    logger,
    mediaStore,
    system,
    getOrientation: () => cameraService.getOrientation(),
    recordStore,
    hub,
    clockSync,
    notices,
    membership,
    camera,
    recordings,
    deriveKey: devices.deriveKey,
    createTake: takes.createTake,
    takeWriter: takes.writers.journal,
    getNextTakeNumber: takes.getNextTakeNumber,
    isTakeDeleted: takes.isTakeDeleted
  })
  const switcherSettings = createSwitcherSettingsController({ store, recordStore, notices })

  // realtime
  const cameraControl = createCameraControlController({
    store, cameraService, clock, logger, hub, notices, applyChanges: camera.applyChanges
  })
  const previews = createPreviewsController({
    store, cameraService, clock, hub, clockSync, session, subscribeSignalFrames: monitoring.subscribeSignalFrames
  })
  const audioLevels = createAudioLevelsController({ store, cameraService, clock, hub })
  const mixer = createMixerController({
    store, audio: services.audio, audioOutputs: services.audioOutputs, cameraService, clock, hub, notices
  })
  const autoSwitch = createAutoSwitchController({ store, clock, audioLevels, session })
  const voice = createVoiceController({
    store, clock, logger, speech: services.speech, system, recordStore, hub, notices, photos, session
  })
  const watch = createWatchController({ store, clock, watchService: services.watch, notices, session })
  const noticeExpiry = createNoticeExpiryController({ store, clock, system, notices })
  const background = createBackgroundController({
    store, clock, logger, notifications: services.notifications, system, getStatusText: getBackgroundText
  })
  const diagnostics = createDiagnosticsController({
    store, clock, keyValueStore, logger, mediaStore, shareSheet, system, hub, clockSync, notices, linkStatus
  })

  // They are initialized in this order, and disposed in reverse.
  const controllers = {
    notices,
    entitlement,
    deviceStatus,
    devices,
    clockEvidence,
    membership,
    wakeLock,
    pairing,
    route,
    linkStatus,
    takes,
    projects,
    camera,
    luts,
    monitoring,
    recordings,
    orientationLock,
    vault,
    photos,
    takeRecovery,
    transfers,
    copies,
    // The controllers above react to a deletion, and the session below must not resume a deleted take.
    interruptedDeletions: { initialize: () => Promise.all([takes.resumeDeletion(), recordings.resumeDeletion()]) },
    levels,
    thumbnails,
    session,
    recordingPlacement,
    takePlacement,
    switcherSettings,
    previews,
    cameraControl,
    audioLevels,
    mixer,
    autoSwitch,
    loudness,
    editor,
    audioAlignment,
    exporter,
    desktopAccess,
    voice,
    watch,
    noticeExpiry,
    background,
    diagnostics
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
          notices.reportError(error)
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

// The stand-in for each service of one simulated phone.

import { getPhoneAngle } from '#dev/scene/scene.js'
import { createAudioOutputs } from '#dev/stand-ins/audio-outputs.js'
import { createBiometrics, destroyBiometricSecret } from '#dev/stand-ins/biometrics.js'
import { createSceneCamera } from '#dev/stand-ins/camera/scene-camera.js'
import { createDeviceStatus } from '#dev/stand-ins/device-status.js'
import { createDocumentPicker, createPhotoLibrary, createShareSheet } from '#dev/stand-ins/file-destinations.js'
import { createPhoneLink } from '#dev/stand-ins/link/phone-link.js'
import { createMotion } from '#dev/stand-ins/motion.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createNotifications } from '#dev/stand-ins/notifications.js'
import { PROTOCOLS_BY_RELEASE } from '#dev/stand-ins/protocols.js'
import { createSeatLoans } from '#dev/stand-ins/seat-loans.js'
import { createSkewedClock } from '#dev/stand-ins/skewed-clock.js'
import { createTypedSpeech, DEFAULT_SPEECH_CONDITIONS } from '#dev/stand-ins/speech/typed-speech.js'
import { createEncryptedStore, createKeyValueStore, createSecretStore } from '#dev/stand-ins/storage/database-stores.js'
import { openLibraryStorage } from '#dev/stand-ins/storage/library-storage.js'
import { createPersistedMediaStore } from '#dev/stand-ins/storage/persisted-media-store.js'
import { openPhoneDatabase } from '#dev/stand-ins/storage/phone-database.js'
import { createDevStore } from '#dev/stand-ins/store/dev-store.js'
import { showBiometricPrompt } from '#dev/stand-ins/system-sheet.js'
import { consoleLogger, createHaptics, createSystem } from '#dev/stand-ins/system.js'
import { createTranscoder } from '#dev/stand-ins/transcoder/transcoder.js'
import { createWatchConnectivity } from '#dev/stand-ins/watch/watch-connectivity.js'
import { createWebAudio } from '#dev/stand-ins/web-audio.js'
import { webGraphics } from '#dev/stand-ins/web-graphics.js'
import { webVideoPlayer } from '#dev/stand-ins/web-video-player.jsx'
import { createStoreBilling } from '#platform/billing/store-billing.js'

import { getPhoneTiming } from './phone-timing.js'

export async function createStandInServices (phone) {
  const { controls, sceneClock } = phone
  const timing = getPhoneTiming(phone.number, controls.getValue('rebootSceneMs'))
  const clock = createSkewedClock({ sceneClock, timing, getWallOffsetMs: () => controls.getValue('wallOffsetMs') })
  const crypto = createNobleCrypto()
  const database = await openPhoneDatabase(phone.number)
  const mediaStore = await createPersistedMediaStore({ database, controls })
  const saveLibraryItem = await openLibraryStorage({ database, phone })
  const billingModule = await createDevStore({ controls, database })
  const audio = createWebAudio({ logger: consoleLogger })
  const system = createSystem({ phone })
  const secretStore = createSecretStore({ database })
  const hasScreenLock = () => controls.getValue('hasScreenLock')
  const isLibraryDenied = () => controls.getValue('isPhotoLibraryDenied')
  controls.onChange('hasScreenLock', (hasLock) => hasLock || destroyBiometricSecret(secretStore))

  return {
    audio,
    audioOutputs: createAudioOutputs({ audio, phone }),
    billing: createStoreBilling({ billingModule, system, logger: consoleLogger }),
    biometrics: createBiometrics({ secretStore, isEnrolled: hasScreenLock, showPrompt: showBiometricPrompt }),
    camera: createSceneCamera({ phone, clock, timing, mediaStore, system }),
    clock,
    crypto,
    deviceStatus: createDeviceStatus({ controls }),
    documentPicker: createDocumentPicker({ mediaStore }),
    encryptedStore: createEncryptedStore({ database }),
    graphics: webGraphics,
    haptics: createHaptics({ phone }),
    keyValueStore: createKeyValueStore({ database }),
    link: createPhoneLink({ clock, controls }),
    logger: consoleLogger,
    mediaStore,
    motion: createMotion({ controls, isPointingDown: getPhoneAngle(phone.number).isPointingDown }),
    notifications: createNotifications({ phone }),
    photoLibrary: createPhotoLibrary({ mediaStore, isDenied: isLibraryDenied, onSave: saveLibraryItem }),
    protocol: PROTOCOLS_BY_RELEASE[controls.getValue('release')],
    seatLoans: createSeatLoans({ controls }),
    secretStore,
    shareSheet: createShareSheet({ mediaStore }),
    speech: createTypedSpeech({
      clock,
      getConditions: () => controls.getValues(Object.keys(DEFAULT_SPEECH_CONDITIONS))
    }),
    system,
    transcoder: createTranscoder({ mediaStore, crypto }),
    videoPlayer: webVideoPlayer,
    watch: createWatchConnectivity()
  }
}

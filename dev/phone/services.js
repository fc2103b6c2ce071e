// The stand-in for each service of one simulated phone.

import { createBilling } from '#dev/stand-ins/billing.js'
import { createSceneCamera } from '#dev/stand-ins/camera/scene-camera.js'
import { createKeyValueStore, createSecretStore } from '#dev/stand-ins/database-stores.js'
import { createDeviceStatus } from '#dev/stand-ins/device-status.js'
import { createDocumentPicker, createPhotoLibrary, createShareSheet } from '#dev/stand-ins/file-destinations.js'
import { openLibraryStorage } from '#dev/stand-ins/library-storage.js'
import { createPhoneLink } from '#dev/stand-ins/link/phone-link.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createNotifications } from '#dev/stand-ins/notifications.js'
import { createPersistedMediaStore } from '#dev/stand-ins/persisted-media-store.js'
import { openPhoneDatabase } from '#dev/stand-ins/phone-database.js'
import { createSkewedClock } from '#dev/stand-ins/skewed-clock.js'
import { consoleLogger, createHaptics, createSystem } from '#dev/stand-ins/system.js'
import { createTranscoder } from '#dev/stand-ins/transcoder.js'
import { createWebAudio } from '#dev/stand-ins/web-audio.js'
import { webVideoPlayer } from '#dev/stand-ins/web-video-player.jsx'

import { getPhoneTiming } from './phone-timing.js'

export async function createStandInServices (phone) {
  const { controls, sceneClock } = phone
  const timing = getPhoneTiming(phone.number)
  const clock = createSkewedClock({ sceneClock, timing })
  const database = await openPhoneDatabase(phone.number)
  const mediaStore = await createPersistedMediaStore({ database, controls })
  const saveLibraryItem = await openLibraryStorage({ database, phone })
  const isLibraryDenied = () => controls.getValue('isPhotoLibraryDenied')

  return {
    audio: createWebAudio({ logger: consoleLogger }),
    billing: createBilling({ controls }),
    camera: createSceneCamera({ phone, clock, timing, mediaStore }),
    clock,
    crypto: createNobleCrypto(),
    deviceStatus: createDeviceStatus({ controls }),
    documentPicker: createDocumentPicker({ mediaStore }),
    haptics: createHaptics({ phone }),
    keyValueStore: createKeyValueStore({ database }),
    link: createPhoneLink({ clock, controls }),
    logger: consoleLogger,
    mediaStore,
    notifications: createNotifications({ phone }),
    photoLibrary: createPhotoLibrary({ mediaStore, isDenied: isLibraryDenied, onSave: saveLibraryItem }),
    secretStore: createSecretStore({ database }),
    shareSheet: createShareSheet({ mediaStore }),
    system: createSystem({ phone }),
    transcoder: createTranscoder({ mediaStore }),
    videoPlayer: webVideoPlayer
  }
}

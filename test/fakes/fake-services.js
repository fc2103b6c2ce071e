// Every service of one device, on fakes. What a phone keeps when its app is killed is created once; the rest belongs
// to one app process.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createWatchConnectivity } from '#dev/stand-ins/watch/watch-connectivity.js'

import { createFakeAudio, createFakeAudioOutputs } from './fake-audio.js'
import { createFakeBilling } from './fake-billing.js'
import { createFakeBiometrics } from './fake-biometrics.js'
import { createFakeCamera } from './fake-camera.js'
import { createSeededCrypto } from './fake-crypto.js'
import { createFakeDeviceStatus } from './fake-device-status.js'
import { createFakeDocumentPicker, createFakePhotoLibrary, createFakeShareSheet } from './fake-file-destinations.js'
import { createFakeKeyValueStore } from './fake-key-value-store.js'
import { createFakeNotifications } from './fake-notifications.js'
import { createFakeSeatLoans } from './fake-seat-loans.js'
import { createFakeSecretStore } from './fake-secret-store.js'
import { createFakeSpeech } from './fake-speech.js'
import { createFakeHaptics, createFakeLogger, createFakeSystem } from './fake-system.js'
import { createFakeTranscoder } from './fake-transcoder.js'

export function createFakeServices ({ clock, link, seed, tier, mediaStore = createMemoryMediaStore(), ...deviceInfo }) {
  return {
    clock,
    link,
    mediaStore,
    audio: createFakeAudio({ clock }),
    audioOutputs: createFakeAudioOutputs({ clock }),
    billing: createFakeBilling({ tier }),
    biometrics: createFakeBiometrics(),
    crypto: createSeededCrypto(seed),
    deviceStatus: createFakeDeviceStatus(),
    documentPicker: createFakeDocumentPicker({ mediaStore }),
    encryptedStore: createFakeKeyValueStore(),
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    logger: createFakeLogger(),
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary({ mediaStore }),
    seatLoans: createFakeSeatLoans({ clock }),
    secretStore: createFakeSecretStore(),
    shareSheet: createFakeShareSheet({ mediaStore }),
    speech: createFakeSpeech({ clock }),
    system: createFakeSystem(deviceInfo),
    watch: createWatchConnectivity()
  }
}

const ignoreCall = () => {}
const blockForever = () => new Promise(ignoreCall)

// What a call returns to the continuations that were still queued when their process was killed.
const KILLED_CALLS = {
  scheduleTimeout: () => ignoreCall,
  advertise: () => ({ update: ignoreCall, stop: ignoreCall }),
  discover: () => ({ stop: ignoreCall }),
  connect: blockForever
}
const STORAGE_SERVICES = ['biometrics', 'encryptedStore', 'keyValueStore', 'mediaStore', 'secretStore']
const PROCESS_BOUND_SERVICES = [
  ...STORAGE_SERVICES, 'audio', 'audioOutputs', 'billing', 'clock', 'deviceStatus', 'link', 'logger', 'system', 'watch'
]

/** Returns the services of one run of the app. After `killProcess` it has no timer, listener, connection or write. */
export function createProcessServices (deviceServices, { cameraOptions, transcoderOptions }) {
  const subscriptions = createDisposer()
  let isKilled = false

  // The method is looked up at each call, so a test can replace it on the device's service at any time.
  const bindMethod = (serviceName, methodName) => (...args) => {
    const killedCall = isKilled && (STORAGE_SERVICES.includes(serviceName) ? blockForever : KILLED_CALLS[methodName])
    if (killedCall) return killedCall()
    const result = deviceServices[serviceName][methodName](...args)
    if (methodName.startsWith('on')) subscriptions.add(result)
    return result
  }

  const services = { ...deviceServices }
  for (const name of PROCESS_BOUND_SERVICES) {
    services[name] = Object.fromEntries(Object.entries(deviceServices[name])
      .map(([key, value]) => [key, typeof value === 'function' ? bindMethod(name, key) : value]))
  }
  const { clock, mediaStore } = services
  services.camera = createFakeCamera({ clock, mediaStore, ...cameraOptions })
  services.transcoder = createFakeTranscoder({ clock, mediaStore, ...transcoderOptions })

  return {
    services,
    killProcess () {
      isKilled = true
      subscriptions.dispose()
      deviceServices.clock.cancelAllTimeouts()
      deviceServices.link.killProcess()
    }
  }
}

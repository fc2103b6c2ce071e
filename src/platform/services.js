// Binds each adapter to its device library or native module.

import * as fileSystem from '@dr.pogodin/react-native-fs'
import notifee from '@notifee/react-native'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import * as picker from '@react-native-documents/picker'
import {
  AppRegistry, AppState, Dimensions, Linking, NativeEventEmitter, NativeModules, PermissionsAndroid, Platform,
  requireNativeComponent
} from 'react-native'
import { AudioContext, AudioManager } from 'react-native-audio-api'
import { BleManager } from 'react-native-ble-plx'
import encryptedStorage from 'react-native-encrypted-storage'
import hapticFeedback from 'react-native-haptic-feedback'
import * as keychain from 'react-native-keychain'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import QuickCrypto from 'react-native-quick-crypto'
import * as reanimated from 'react-native-reanimated'
import share from 'react-native-share'
import * as visionCamera from 'react-native-vision-camera'
import { provider as frameThreads } from 'react-native-vision-camera-worklets'
import * as worklets from 'react-native-worklets'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createCryptoService } from '#core/foundation/crypto/crypto-service.js'
import { createLogger } from '#core/foundation/logging/logger.js'

import { AUDIO_OUTPUTS_MODULE } from './audio-outputs/audio-outputs-module.js'
import { createPhoneAudioOutputs } from './audio-outputs/phone-audio-outputs.js'
import { BILLING_MODULE } from './billing/billing-module.js'
import { createStoreBilling } from './billing/store-billing.js'
import { CAPTURE_MODULE } from './camera/capture-module.js'
import { addRecordingIndexes } from './camera/indexed-recordings.js'
import { createPhoneCamera } from './camera/phone-camera.js'
import { shareMicrophone } from './camera/shared-microphone.js'
import { VIDEO_STREAM_MODULE, VIEWFINDER_VIEW_NAME } from './camera/video-stream-module.js'
import { createKeychainBiometrics } from './keychain/keychain-biometrics.js'
import { createKeychainSecretStore } from './keychain/keychain-secret-store.js'
import { KEYSTORE_MODULE } from './keychain/keystore-module.js'
import { createRadioLink } from './link/radio-link.js'
import { createReanimatedMotion } from './motion/reanimated-motion.js'
import { createNativeModuleLoader } from './native/native-module.js'
import { createNotifeeNotifications } from './notifications/notifee-notifications.js'
import { createAudio } from './playback/audio.js'
import { createVideoPlayer } from './playback/video-player.jsx'
import { createFirebaseSeatLoans } from './seat-loans/firebase-seat-loans.js'
import firebaseSettings from './seat-loans/firebase-settings.json'
import { createFileDialogs } from './sharing/file-dialogs.js'
import { createPhotoLibrary } from './sharing/photo-library.js'
import { createPhoneSpeech } from './speech/phone-speech.js'
import { SPEECH_MODULE } from './speech/speech-module.js'
import { pickDrive } from './storage/drive-picker.js'
import { createEncryptedStore } from './storage/encrypted-store.js'
import { FILES_MODULE } from './storage/files-module.js'
import { createKeyValueStore } from './storage/key-value-store.js'
import { createMediaStore } from './storage/media-store.js'
import { removeTemporaryFiles } from './storage/temporary-files.js'
import { BACKGROUND_MODULE } from './system/background-module.js'
import { SYSTEM_MODULE } from './system/system-module.js'
import { createClock, createDeviceStatus, createHaptics, createSystem } from './system/system-services.js'
import { ANALYZER_MODULE } from './transcoder/analyzer-module.js'
import { createPhoneAnalyzer } from './transcoder/phone-analyzer.js'
import { createPhoneTranscoder } from './transcoder/phone-transcoder.js'
import { shareCodecs } from './transcoder/shared-codecs.js'
import { TRANSCODER_MODULE } from './transcoder/transcoder-module.js'
import { createPhoneWatch } from './watch/phone-watch.js'

/** @param {{ billingModule?: object }} [modules] An entry point's replacement for the native billing module. */
export function createPlatformServices ({ billingModule } = {}) {
  const platform = Platform.OS
  const logger = createLogger({ output: console })
  const loadNativeModule = createNativeModuleLoader({ NativeModules, NativeEventEmitter, Platform })
  const systemModule = loadNativeModule(SYSTEM_MODULE)
  const microphone = shareMicrophone(loadNativeModule(CAPTURE_MODULE))
  // Every permission request waits here for the previous one. Android denies a request that is made during another,
  // and React Native keeps only the newest request's listener, so the older request would never settle.
  const permissionQueue = createSerialQueue()

  const clock = createClock({ systemModule })
  const system = createSystem({
    systemModule,
    backgroundModule: loadNativeModule(BACKGROUND_MODULE),
    reactNative: { AppRegistry, AppState, Dimensions, Linking, Platform },
    logger
  })
  const crypto = createCryptoService({ library: QuickCrypto, base64: { fromByteArray, toByteArray } })
  const outputsModule = loadNativeModule(AUDIO_OUTPUTS_MODULE)
  const audioOutputs = createPhoneAudioOutputs({ outputsModule, crypto, logger })
  const audio = createAudio({ AudioContext, AudioManager, logger })
  const mediaStore = createMediaStore({
    fileSystem,
    filesModule: loadNativeModule(FILES_MODULE),
    crypto,
    pickDrive: () => pickDrive({ picker, platform })
  })
  const { transcoderModule, reserveCodecs } = shareCodecs(loadNativeModule(TRANSCODER_MODULE))
  const mediaServices = { transcoderModule, mediaStore, crypto, logger }
  const camera = createPhoneCamera({
    visionCamera,
    frameThreads,
    worklets,
    captureModule: microphone.createClient(),
    streamModule: loadNativeModule(VIDEO_STREAM_MODULE),
    Viewfinder: platform === 'android' ? requireNativeComponent(VIEWFINDER_VIEW_NAME) : null,
    getWindowSize: () => Dimensions.get('window'),
    permissionQueue,
    reserveCodecs,
    platform,
    clock,
    crypto,
    logger,
    mediaStore,
    system
  })
  removeTemporaryFiles({ fileSystem, logger })

  return {
    audio,
    audioOutputs,
    clock,
    crypto,
    logger,
    mediaStore,
    system,
    billing: createStoreBilling({ billingModule: billingModule ?? loadNativeModule(BILLING_MODULE), system, logger }),
    biometrics: createKeychainBiometrics({ keychain, keystoreModule: loadNativeModule(KEYSTORE_MODULE), Platform }),
    camera: platform === 'android' ? addRecordingIndexes({ ...mediaServices, camera, clock }) : camera,
    deviceStatus: createDeviceStatus({ systemModule }),
    encryptedStore: createEncryptedStore({ encryptedStorage }),
    graphics: { loadSkia: () => import('@shopify/react-native-skia') },
    haptics: createHaptics({ hapticFeedback }),
    keyValueStore: createKeyValueStore({ asyncStorage: createAsyncStorage('tallycut') }),
    link: createRadioLink({
      createBleManager: () => new BleManager(),
      loadNativeModule,
      reactNative: { PermissionsAndroid, Platform },
      permissionQueue,
      clock,
      crypto,
      system,
      logger
    }),
    motion: createReanimatedMotion({ reanimated, clock }),
    notifications: createNotifeeNotifications({ notifee, permissionQueue }),
    photoLibrary: createPhotoLibrary({ CameraRoll, mediaStore }),
    seatLoans: createFirebaseSeatLoans({ loadSettings: async () => firebaseSettings }),
    secretStore: createKeychainSecretStore({ keychain }),
    speech: createPhoneSpeech({
      speechModule: loadNativeModule(SPEECH_MODULE),
      captureModule: microphone.createClient(),
      reactNative: { PermissionsAndroid, Platform },
      permissionQueue,
      crypto
    }),
    transcoder: {
      ...createPhoneTranscoder({ ...mediaServices, system, platform }),
      ...createPhoneAnalyzer({ analyzerModule: loadNativeModule(ANALYZER_MODULE), crypto })
    },
    videoPlayer: createVideoPlayer({ clock, audio, logger }),
    // Importing this library throws on Android, where its native module is not linked.
    watch: createPhoneWatch({
      watchEvents: Platform.OS === 'ios' ? require('react-native-watch-connectivity').watchEvents : null
    }),
    ...createFileDialogs({ share, picker, fileSystem, mediaStore, crypto, platform })
  }
}

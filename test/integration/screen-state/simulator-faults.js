// Every control of the simulator: how to set it on the test rig's fakes, and what each value must do to a camera.

import { build } from 'esbuild'

import { AppError } from '#core/foundation/common/app-error.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { PROTOCOLS_BY_RELEASE } from '#dev/stand-ins/protocols.js'
import { USB_MICROPHONE } from '#test/support/test-device.js'

/** Resolves to `{ name, values, defaultValue }` for each control. Their modules are JSX, so they are bundled first. */
export async function loadSimulatorControls () {
  const { outputFiles: [{ text }] } = await build({
    entryPoints: ['dev/controls/control-groups.js'],
    bundle: true,
    write: false,
    format: 'esm',
    define: { 'navigator.hardwareConcurrency': '4' }
  })
  const { CONTROL_GROUPS, getDefaultControls } = await import(`data:text/javascript,${encodeURIComponent(text)}`)
  return CONTROL_GROUPS.flatMap(({ controls }) => controls).map(({ name, options, min, max }) => ({
    name,
    values: options ? [...options.keys()] : min === undefined ? [true, false] : [min, max],
    defaultValue: getDefaultControls(2)[name]
  }))
}

/** Runs `restart`, and then does what a user would to return to the shoot. */
async function restartInRole ({ device, isSolo }, restart = device.restartApp) {
  await restart()
  if (device.select(selectRole)) return
  if (isSolo) device.controllers.membership.enterRole('camera')
  else device.controllers.membership.resumeLastShoot()
}

function setInterruption ({ camera }, reason) {
  if (reason) camera.beginInterruption(reason)
  else camera.endInterruption()
}

function setRadio ({ link }, radio, value) {
  link.setRadioState({ [radio]: value === 'lost' ? 'on' : value })
  // The fake network has a single transport.
  link.setInRange(value === 'on')
}

const OUT_OF_CONTACT = { isOutOfContact: true }

/**
 * By control name; null if no value is a fault of a shoot. `effects` has, for each value that shows on a screen:
 * - `reason`: why the camera does not record. With `isLatent`, nothing can know that before frames are due.
 * - `code`: the problem of a camera that keeps recording. With `isLatent`, only during a take.
 * - `isOutOfContact`: the device cannot reach the others.
 *
 * Of the other values only the last, which is the most extreme, is applied.
 * `restartsApp` marks a control that takes effect in a new process.
 */
export const CONTROL_FAULTS = {
  platform: null,
  usesWebcam: null,
  cameraProfile: null,
  maxLiveFps: null,
  hasLiveProxy: null,
  tiltDegrees: null,
  store: null,
  // No part of a shoot uses the internet.
  isOffline: null,

  isInBackground: {
    setValue ({ services }, value) {
      services.system.setForeground(!value)
      setInterruption(services, services.system.isSuspended() && 'background')
    },
    effects: { true: { reason: 'background' } }
  },
  isCameraInUse: {
    setValue: ({ services }, value) => setInterruption(services, value && 'inUse'),
    effects: { true: { reason: 'inUse' } }
  },
  isMicrophoneInUse: {
    setValue: ({ services }, value) => services.camera.setMicrophoneInterrupted(value),
    effects: { true: { code: 'session/camera-microphone-interrupted' } }
  },
  encoderFault: {
    setValue ({ services }, value) { services.camera.state.encoderFault = value },
    effects: {
      dropping: { code: 'session/camera-dropping-frames', isLatent: true },
      stalled: { reason: /^(stalled|failed|unconfirmed)$/, isLatent: true }
    }
  },
  deniedPermission: {
    restartsApp: true,
    setValue (target, value) {
      Object.assign(target.services.camera.state.permissions, {
        camera: value !== 'camera', microphone: value !== 'microphone'
      })
      return restartInRole(target)
    },
    effects: { camera: { reason: 'cameraDenied' }, microphone: { reason: 'microphoneDenied' } }
  },
  hasUsbMicrophone: {
    normalValue: true,
    settings: { micId: USB_MICROPHONE.id },
    setValue: ({ services }, value) => services.camera.setExternalMicrophones(value ? [USB_MICROPHONE] : []),
    effects: { false: { code: 'session/camera-microphone-lost' } }
  },
  // Its loss is the same fault as that of the USB microphone.
  hasBluetoothMicrophone: null,

  freeBytes: {
    setValue: ({ services }, value) => services.mediaStore.setFreeBytes(value),
    effects: {
      4e9: { code: 'session/camera-storage-low' },
      900e6: { code: 'session/camera-storage-low' },
      150e6: { reason: 'storageFull' },
      0: { reason: 'storageFull' }
    }
  },
  isDriveMounted: {
    normalValue: true,
    settings: { destination: 'ssd' },
    setValue: ({ services }, value) => services.mediaStore.setDriveMounted(value),
    effects: { false: { reason: 'driveRemoved' } }
  },
  isWriteFailing: {
    setValue: ({ services }, value) => services.mediaStore.setWriteFailing(value),
    effects: { true: { reason: 'failed' } }
  },
  isPhotoLibraryDenied: {
    setValue: ({ services }, value) =>
      services.photoLibrary.setError(value ? new AppError('photo-library/denied', 'scripted') : null)
  },

  batteryPct: {
    extraValues: [9],
    setValue: ({ services }, batteryPct) => services.deviceStatus.setStatus({ batteryPct }),
    effects: { 1: { reason: 'batteryEmpty' }, 9: { code: 'session/camera-battery-low' } }
  },
  isCharging: { setValue: ({ services }, isCharging) => services.deviceStatus.setStatus({ isCharging }) },
  thermalState: {
    setValue: ({ services }, thermalState) => services.deviceStatus.setStatus({ thermalState }),
    effects: { serious: { code: 'session/camera-hot' }, critical: { code: 'session/camera-hot' } }
  },

  isOutOfRange: {
    setValue: ({ services }, value) => services.link.setInRange(!value), effects: { true: OUT_OF_CONTACT }
  },
  bluetooth: {
    setValue: ({ services }, value) => setRadio(services, 'bluetooth', value),
    effects: { off: OUT_OF_CONTACT, denied: OUT_OF_CONTACT }
  },
  wifi: {
    setValue: ({ services }, value) => setRadio(services, 'wifi', value),
    effects: { lost: OUT_OF_CONTACT, denied: OUT_OF_CONTACT, off: OUT_OF_CONTACT }
  },
  wifiBitsPerSecond: { setValue: ({ network }, value) => network.setConditions({ bytesPerSecond: value / 8 }) },
  delayMs: { setValue: ({ network }, delayMs) => network.setConditions({ delayMs }) },
  release: {
    restartsApp: true,
    setValue (target, value) {
      target.services.protocol = PROTOCOLS_BY_RELEASE[value]
      return restartInRole(target)
    },
    effects: { older: OUT_OF_CONTACT, newer: OUT_OF_CONTACT }
  },

  wallOffsetMs: {
    setValue: ({ services }, value, previousValue) => services.clock.stepWallClock(value - previousValue)
  },
  rebootSceneMs: {
    restartsApp: true,
    normalValue: false,
    setValue: (target, value) => value && restartInRole(target, target.device.rebootDevice)
  },
  isPro: { normalValue: true, setValue: ({ services }, value) => services.billing.setTier(value ? 'pro' : 'free') },
  hasScreenLock: { setValue ({ services }, value) { services.biometrics.state.isEnrolled = value } },
  hasHeadphones: { setValue: ({ services }, hasHeadphones) => services.audioOutputs.setOutputs({ hasHeadphones }) },
  hasSecondOutput: {
    setValue: ({ services }, value) =>
      services.audioOutputs.setOutputs({ secondOutputs: value ? [{ id: 'usb', name: 'USB audio' }] : [] })
  },
  speechErrorCode: {
    setValue ({ device, services }, value) {
      services.speech.conditions.speechErrorCode = value
      return device.controllers.voice.setEnabled(value !== null)
    }
  },
  recognitionDelayMs: { setValue ({ services }, value) { services.speech.conditions.recognitionDelayMs = value } }
}

// The phone's `camera` adapter on scripted libraries and virtual time. `phone` holds the state of the hardware.

import assert from 'node:assert/strict'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createPhoneCamera } from '#platform/camera/phone-camera.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { PHONE_CAMERAS } from './phone-cameras.js'
import { createScriptedCameraFactory } from './scripted-camera-factory.js'
import { createScriptedCaptureModule } from './scripted-capture-module.js'
import { createScriptedFrames } from './scripted-frames.js'

function createHardware ({ platform, clock, mediaStore }) {
  const phone = {
    platform,
    clock,
    mediaStore,
    cameras: structuredClone(PHONE_CAMERAS[platform]),
    configureErrors: [],
    openResources: new Set(),
    temporaryFiles: new Map(),
    javaScriptDelayMs: 0,
    sensorClockOffsetUs: 0,
    isLandscape: true,
    isStreaming: () => phone.session?.isRunning && !phone.isCameraInUse,
    writeTemporaryFile (photo) {
      const filePath = `/tmp/${phone.temporaryFiles.size}.${photo.format}`
      phone.temporaryFiles.set(filePath, photo)
      return filePath
    }
  }
  return phone
}

/** Runs `scenario(device)` to its end, and then checks that the closed camera holds nothing. */
export async function runOnScriptedPhone (platform, scenario) {
  const time = createVirtualTime()
  const services = {
    clock: time.createClock({ offsetUs: 86_400e6 }),
    crypto: createNodeCrypto(),
    logger: createFakeLogger(),
    mediaStore: createMemoryMediaStore()
  }
  const phone = createHardware({ platform, ...services })
  const captureModule = createScriptedCaptureModule(phone)
  const { HybridFrameConverter, ...frameLibraries } = createScriptedFrames(phone)
  const VisionCamera = createScriptedCameraFactory(phone)
  const visionCamera = { VisionCamera, HybridFrameConverter, NativePreviewView: 'PreviewView' }
  const camera = createPhoneCamera({
    visionCamera, ...frameLibraries, captureModule, permissionQueue: createSerialQueue(), platform, ...services
  })

  function setControls (values) {
    Object.assign(phone, values)
    if ('freeBytes' in values) services.mediaStore.setFreeBytes(values.freeBytes)
    if ('isDriveMounted' in values) services.mediaStore.setDriveMounted(values.isDriveMounted)
    if ('isLandscape' in values) phone.onOrientationChange?.()
    if ('hasUsbMicrophone' in values) captureModule.events.emit('captureMicrophonesChanged')
    if ('isCameraInUse' in values) {
      const reason = platform === 'ios' ? 'video-device-in-use-by-another-client' : 'unknown'
      phone.session?.emitters[values.isCameraInUse ? 'InterruptionStarted' : 'InterruptionEnded'].emit(reason)
    }
  }

  await time.advanceUntilSettled(scenario({ ...services, camera, phone, captureModule, setControls }).finally(camera.close))
  await time.advanceClock(1000)
  assert.ok(!phone.session && !phone.isMicrophoneRunning && !phone.areSamplesEnabled)
  assert.deepEqual([...phone.openResources, ...phone.temporaryFiles, ...services.logger.errors], [])
}

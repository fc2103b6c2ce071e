// The phone's `camera` adapter on the native fakes and virtual time. `phone` holds the state of the hardware.

import assert from 'node:assert/strict'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { CAPTURE_MODULE } from '#platform/camera/capture-module.js'
import { createPhoneCamera } from '#platform/camera/phone-camera.js'
import { VIDEO_STREAM_MODULE, VIEWFINDER_VIEW_NAME } from '#platform/camera/video-stream-module.js'
import { shareCodecs } from '#platform/transcoder/shared-codecs.js'
import { TRANSCODER_MODULE } from '#platform/transcoder/transcoder-module.js'
import { createAdapterRig } from '#test/fakes/media/adapter-rig.js'
import { getDisplay } from '#test/fakes/react-native/display.js'

/** The JavaScript of the camera's libraries needs a bundler, so their few calls are connected to the fakes here. */
function createCameraLibraries ({ host, phone, services: { clock } }) {
  const createObject = (name) => host.hybridObjectFactories.get(name)()
  return {
    visionCamera: {
      VisionCamera: createObject('CameraFactory'),
      HybridFrameConverter: createObject('FrameConverter'),
      NativePreviewView: 'PreviewView'
    },
    frameThreads: {
      createRuntimeForThread: () => ({ setOnFrameCallback: (output, onFrame) => output.setOnFrameCallback(onFrame) })
    },
    worklets: {
      scheduleOnRN: (callback, argument) =>
        clock.scheduleTimeout(() => callback(argument), phone.javaScriptDelayMs ?? 0),
      createSynchronizable: (value) => ({ getBlocking: () => value, setBlocking (newValue) { value = newValue } })
    }
  }
}

/** `rig` is a result of `createAdapterRig`. */
export const createCameraAdapter = (rig, reserveCodecs) => createPhoneCamera({
  ...createCameraLibraries(rig),
  ...rig.services,
  captureModule: rig.loadNativeModule(CAPTURE_MODULE),
  streamModule: rig.loadNativeModule(VIDEO_STREAM_MODULE),
  Viewfinder: VIEWFINDER_VIEW_NAME,
  getWindowSize: () => getDisplay(rig.phone),
  permissionQueue: createSerialQueue(),
  platform: rig.phone.platform,
  reserveCodecs
})

/** Runs `scenario(device)` to its end, and then checks that the closed camera holds nothing. */
export async function runOnScriptedPhone (platform, scenario, { model } = {}) {
  const rig = createAdapterRig({ platform, model })
  const { host, phone, services, time } = rig
  const { transcoderModule, reserveCodecs } = shareCodecs(rig.loadNativeModule(TRANSCODER_MODULE))
  const camera = createCameraAdapter(rig, reserveCodecs)

  function setControls (values) {
    if ('freeBytes' in values) services.mediaStore.setFreeBytes(values.freeBytes)
    if ('isDriveMounted' in values) services.mediaStore.setDriveMounted(values.isDriveMounted)
    phone.setControls(values)
  }

  const result = scenario({ ...services, camera, host, phone, setControls, transcoderModule }).finally(camera.close)
  await time.advanceUntilSettled(result, { timeoutMs: 120_000 })
  await time.advanceClock(1000)
  assert.deepEqual([...phone.openResources, ...phone.temporaryFiles, ...services.logger.errors], [])
  assert.ok(!phone.isStreaming() && !phone.isMicrophoneRunning && !phone.areSamplesEnabled)
  assert.ok(platform === 'ios' || !phone.session)
}

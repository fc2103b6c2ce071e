// vision-camera's outputs. `kind`, `options` and `connectionOrientation` are read only by the other fakes.

import assert from 'node:assert/strict'

import { startFrameDelivery } from './scripted-frames.js'

/** On iOS the patched library applies `outputOrientation` only in `configure`. Android applies it at once. */
export const isOutputPortrait = (output) => (output.connectionOrientation ?? output.outputOrientation) === 'up'

// On iOS a Bayer RAW capture raises an exception unless `videoZoomFactor` is 1 (the rules of AVCapturePhotoOutput's
// `capturePhotoWithSettings:delegate:`). With a RAW stream, an Android logical camera keeps its default physical camera
// at any zoom ratio (the reference of REQUEST_AVAILABLE_CAPABILITIES_LOGICAL_MULTI_CAMERA).
function assertUnzoomed ({ host, phone }) {
  const { zoomRatio } = phone.controls
  if (zoomRatio !== 1) host.reportCrash(new Error(`a RAW photo was captured at zoomRatio ${zoomRatio}`))
}

export function createScriptedOutputs (context) {
  const { host, phone } = context
  const createOutput = (kind, options, members = {}) =>
    host.createHybridObject(`${kind} output`, Object.assign(members, { kind, options, outputOrientation: 'up' }))
  const isConnected = (output) => phone.session?.outputs[output.kind] === output

  return {
    createPreviewOutput: () => createOutput('preview'),

    createVideoOutput: (options) => createOutput('video', options, {
      get currentResolution () {
        if (!isConnected(this)) return undefined
        const { height } = phone.session.config.mode
        return { width: height * 16 / 9, height }
      }
    }),

    createFrameOutput: (options) => createOutput('frame', options, {
      thread: host.createHybridObject('NativeThread', { id: 'com.margelo.camera.frame' }),
      setOnFrameCallback (onFrame) { startFrameDelivery(context, this, onFrame) }
    }),

    createPhotoOutput (options) {
      const { containerFormat: format, targetResolution: { width, height } } = options
      assert.ok(
        phone.platform === 'ios' || format !== 'heic', 'PhotoContainerFormat "heic" is not supported on this Device!'
      )
      return createOutput('photo', options, {
        async capturePhotoToFile ({ enableShutterSound = true }, callbacks) {
          assert.ok(callbacks && isConnected(this), 'PhotoOutput is not yet connected')
          if (!phone.isStreaming()) {
            // HybridCameraPhotoOutput.swift checks only that a connection exists, and cannot catch a trap inside
            // AVFoundation's `capturePhoto` (vision-camera's thread 3916).
            const error = new Error('a photo was captured from a session that is not running')
            if (phone.platform === 'ios') host.reportCrash(error)
            throw error
          }
          if (format === 'dng') assertUnzoomed(context)
          const size = isOutputPortrait(this) ? { width: height, height: width } : { width, height }
          return {
            filePath: phone.writeTemporaryFile({ format, ...size, enableShutterSound, controls: phone.controls })
          }
        }
      })
    }
  }
}

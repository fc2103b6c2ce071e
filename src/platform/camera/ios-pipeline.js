// How frames reach the viewfinder and JavaScript on iOS: each has its own output of vision-camera's session.

import { createElement } from 'react'

import { createFrameSource } from './frame-source.js'

// A frame's `orientation` is how its pixels are turned, so the correction is the inverse.
const ROTATION_DEGREES = { up: 0, left: 90, down: 180, right: 270 }

export function createIosPipeline (dependencies) {
  const frameSource = createFrameSource(dependencies)

  return {
    /** `bindOutputs` connects the video output together with those that its argument names. */
    bindVideoStream: (setup, bindOutputs) => bindOutputs({ hasPreview: true, frameOutputs: [frameSource.getOutput()] }),
    /** Resolves to the frame outputs to connect together with a photo output. */
    prepareSensorStream: async () => [frameSource.getOutput()],
    createViewfinder: (props) =>
      createElement(dependencies.visionCamera.NativePreviewView, { ...props, resizeMode: 'contain' }),

    /** Resolves with the path of a temporary JPEG file of the next frame. */
    async captureFile () {
      const { image } = await frameSource.captureImage()
      return image.saveToTemporaryFileAsync('jpg', 100).finally(() => image.dispose())
    },

    async captureJpeg (options) {
      const { image, capturedAtUs } = await frameSource.captureImage()
      return { ...await encodePreview(image, options).finally(() => image.dispose()), capturedAtUs }
    },

    /** The next frame's `nativeBuffer` is valid until the promise of `processBuffer` settles. */
    processNextBuffer: (processBuffer) => frameSource.processNextFrame((frame) => {
      const buffer = frame.getNativeBuffer()
      const geometry = {
        width: frame.width, height: frame.height, rotationDegrees: ROTATION_DEGREES[frame.orientation]
      }
      return processBuffer({ ...geometry, nativeBuffer: buffer.pointer }).finally(() => buffer.release())
    })
  }
}

async function encodePreview (image, { maxEdgePx, quality }) {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height))
  const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)]
  const smallImage = await image.resizeAsync(width, height)
  const encoding = smallImage.toEncodedImageDataAsync('jpg', Math.round(quality * 100))
  const { buffer } = await encoding.finally(() => smallImage.dispose())
  return { jpegBytes: new Uint8Array(buffer), width, height }
}

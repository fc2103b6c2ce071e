// The outputs of live frames: the Preview component's canvas, JPEG previews and monitor frames. An output drops a frame
// while it is still sending the previous one.

import { transfer } from 'comlink'

import { createContext, encodeJpeg, resizeCanvas } from './frame-renderer.js'

function createViewOutput ({ canvas }) {
  const context = canvas.getContext('2d', { alpha: false })
  return function drawView (image) {
    resizeCanvas(canvas, image)
    context.drawImage(image, 0, 0)
  }
}

function createPreviewOutput ({ maxEdgePx, quality }, listener) {
  const context = createContext(1, 1)

  return async function sendPreview (image, capturedAtUs) {
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height))
    const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) }
    resizeCanvas(context.canvas, size)
    context.drawImage(image, 0, 0, size.width, size.height)
    await listener({ jpegBytes: await encodeJpeg(context.canvas, quality), ...size, capturedAtUs })
  }
}

function createMonitorOutput (options, listener) {
  return async function sendBitmap (image) {
    const bitmap = await createImageBitmap(image)
    await listener(transfer(bitmap, [bitmap]))
  }
}

const OUTPUT_FACTORIES = { view: createViewOutput, preview: createPreviewOutput, monitor: createMonitorOutput }

export function createFrameOutput (options, listener) {
  const sendFrame = OUTPUT_FACTORIES[options.kind](options, listener)
  let isBusy = false
  let lastIntervalIndex = null

  return {
    /** Calls `getImage` only if a frame is due at `options.fps`. */
    async deliverFrame (getImage, capturedAtUs) {
      const intervalIndex = Math.floor(capturedAtUs * options.fps / 1e6)
      if (isBusy || intervalIndex === lastIntervalIndex) return
      lastIntervalIndex = intervalIndex
      isBusy = true
      try {
        await sendFrame(getImage(), capturedAtUs)
      } finally {
        isBusy = false
      }
    }
  }
}

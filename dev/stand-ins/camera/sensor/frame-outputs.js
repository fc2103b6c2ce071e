// Where monitored frames go: the Preview component's canvas, JPEG previews and monitor frames. An output that is still
// busy with its last frame skips the next.

import { transfer } from 'comlink'

import { createContext, encodeJpeg, resizeCanvas } from './picture.js'

function createViewOutput ({ canvas }) {
  const context = canvas.getContext('2d', { alpha: false })
  return function drawView (picture) {
    resizeCanvas(canvas, picture)
    context.drawImage(picture, 0, 0)
  }
}

function createPreviewOutput ({ maxEdgePx, quality }, listener) {
  const context = createContext(1, 1)

  return async function sendPreview (picture, capturedAtUs) {
    const scale = Math.min(1, maxEdgePx / Math.max(picture.width, picture.height))
    const size = { width: Math.round(picture.width * scale), height: Math.round(picture.height * scale) }
    resizeCanvas(context.canvas, size)
    context.drawImage(picture, 0, 0, size.width, size.height)
    await listener({ jpegBytes: await encodeJpeg(context.canvas, quality), ...size, capturedAtUs })
  }
}

function createMonitorOutput (options, listener) {
  return async function sendBitmap (picture) {
    const bitmap = await createImageBitmap(picture)
    await listener(transfer(bitmap, [bitmap]))
  }
}

const OUTPUT_FACTORIES = { view: createViewOutput, preview: createPreviewOutput, monitor: createMonitorOutput }

export function createFrameOutput (options, listener) {
  const sendFrame = OUTPUT_FACTORIES[options.kind](options, listener)
  let isBusy = false
  let lastIntervalIndex = null

  return {
    /** Calls `getPicture` only if a frame is due at `options.fps`. */
    async deliverFrame (getPicture, capturedAtUs) {
      const intervalIndex = Math.floor(capturedAtUs * options.fps / 1e6)
      if (isBusy || intervalIndex === lastIntervalIndex) return
      lastIntervalIndex = intervalIndex
      isBusy = true
      try {
        await sendFrame(getPicture(), capturedAtUs)
      } finally {
        isBusy = false
      }
    }
  }
}

// Reads the label of each frame of an exported file from a video element in Chromium.

import { readFile } from 'node:fs/promises'

import { decodeFrameStrip } from '#dev/scene/frame-strip.js'
import { launchChromium } from '#test/e2e/support/chromium.js'

const SIZE = { width: 480, height: 270 }

/** Runs in the page. Resolves to the green values of the strip's middle row, for each frame. */
async function readStripRows ({ base64, fps, width, height }) {
  const video = document.createElement('video')
  const context = new window.OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
  const waitForEvent = (name) => new Promise((resolve, reject) => {
    video.addEventListener(name, resolve, { once: true })
    video.onerror = () => reject(new Error(video.error.message))
  })

  /** Returns the number of the frame that it drew. */
  function drawFrame () {
    const frame = new window.VideoFrame(video)
    const frameNumber = Math.round(frame.timestamp * fps / 1e6)
    context.drawImage(frame, 0, 0, width, height)
    frame.close()
    return frameNumber
  }

  video.src = URL.createObjectURL(await (await fetch(`data:video/mp4;base64,${base64}`)).blob())
  await waitForEvent('loadeddata')
  const rows = []
  while (rows.length < Math.round(video.duration * fps)) {
    video.currentTime = (rows.length + 0.5) / fps
    await waitForEvent('seeked')
    // `seeked` can precede the presentation of the new frame.
    for (let pollCount = 0; drawFrame() !== rows.length; pollCount++) {
      if (pollCount === 1000) throw new Error(`frame ${rows.length} was never presented`)
      await new Promise((resolve) => window.requestAnimationFrame(resolve))
    }
    rows.push([...context.getImageData(0, height - 3, width, 1).data.filter((_, index) => index % 4 === 1)])
  }
  return rows
}

/** Resolves to `[cameraNumber, capturedAtTrueUs]` for each frame of a 16:9 file, or null for one without a label. */
export async function readChromiumLabels (filePath, fps) {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    const rows = await page.evaluate(readStripRows, { base64: await readFile(filePath, 'base64'), fps, ...SIZE })
    return rows.map((row) => decodeFrameStrip({ ...SIZE, getLuma: (x) => row[x] }))
      .map((strip) => strip && [strip.slot, strip.sceneMs * 1000])
  } finally {
    await browser.close()
  }
}

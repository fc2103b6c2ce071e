// A still picture of known colours for a simulated camera to film, and the pixels that a phone really shows.

import { execFileSync } from 'node:child_process'

/** Replaces the webcam of `phone` with equal vertical bars of `colours`. */
export async function setWebcamColourBars (phone, colours) {
  await phone.getFrame().evaluate((colours) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 })
    const context = canvas.getContext('2d', { alpha: false })
    const barWidth = canvas.width / colours.length
    // A canvas stream emits a frame only when the canvas is drawn on.
    setInterval(() => colours.forEach((colour, index) => {
      context.fillStyle = `rgb(${colour})`
      context.fillRect(index * barWidth, 0, barWidth, canvas.height)
    }), 100)
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = async () =>
      new MediaStream([...canvas.captureStream().getTracks(), ...(await getUserMedia({ audio: true })).getTracks()])
  }, colours)
  await phone.setControls({ usesWebcam: true })
}

/** Decodes an image or a video, through an FFmpeg `filter`, to RGBA bytes. */
export const decodePixels = (input, filter) => execFileSync(
  'ffmpeg', ['-v', 'error', '-i', '-', '-vf', filter, '-pix_fmt', 'rgba', '-f', 'rawvideo', '-'],
  { input, maxBuffer: 2 ** 30 }
)

/** Returns the colour on screen at the middle of each of `barCount` bars of `locator`, at `yFraction` of its height. */
export async function readBarColours (locator, { barCount, yFraction }) {
  const pixels = decodePixels(await locator.screenshot(), `crop=iw:1:0:ih*${yFraction}`)
  return Array.from({ length: barCount }, (_, index) => {
    const offset = 4 * Math.floor((index + 0.5) / barCount * pixels.length / 4)
    return [...pixels.subarray(offset, offset + 3)]
  })
}

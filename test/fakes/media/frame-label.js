// The label in the bottom left corner of each recorded frame: the camera and frame numbers as text, above the
// simulator's machine-readable strip with the camera number and the true capture time.

import { drawFrameStrip } from '#dev/scene/frame-strip.js'

/** It is scaled to half of the frame's long edge. */
export const LABEL_SIZE = { width: 80, height: 10 }

// Glyphs of 3 by 5 pixels: each octal digit is one row.
const GLYPHS = { C: '74447', A: '25755', M: '57755', ' ': '00000' }
const DIGIT_GLYPHS = ['75557', '26227', '71747', '71717', '55711', '74717', '74757', '71111', '75757', '75717']

/** Frames are numbered on the true timeline, so that all cameras show the same number, within 1, at one instant. */
export const getFrameNumber = (capturedAtTrueMs, fps) => Math.floor(capturedAtTrueMs * fps / 1000)

/** Returns one luma byte for each pixel. */
export function drawFrameLabel ({ cameraNumber, capturedAtTrueUs, fps }) {
  const lumaBytes = new Uint8Array(LABEL_SIZE.width * LABEL_SIZE.height)
  const context = {
    canvas: { width: 2 * LABEL_SIZE.width, height: LABEL_SIZE.height },
    fillStyle: '#ffffff',
    fillRect (x, y, width, height) {
      for (let row = y; row < y + height; row++) {
        const offset = row * LABEL_SIZE.width + x
        lumaBytes.fill(parseInt(context.fillStyle.slice(1, 3), 16), offset, offset + width)
      }
    }
  }
  const frameNumber = getFrameNumber(Math.round(Math.max(0, capturedAtTrueUs) / 1000), fps)

  for (const [index, character] of [...`CAM ${cameraNumber}   ${String(frameNumber).padStart(6, '0')}`].entries()) {
    for (const [row, bits] of [...GLYPHS[character] ?? DIGIT_GLYPHS[character]].entries()) {
      for (const column of [0, 1, 2]) if (bits & (4 >> column)) context.fillRect(2 + 4 * index + column, 1 + row, 1, 1)
    }
  }
  drawFrameStrip(context, { slot: cameraNumber, sceneUs: capturedAtTrueUs })
  return lumaBytes
}

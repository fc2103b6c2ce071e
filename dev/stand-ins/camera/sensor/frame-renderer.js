// Draws what the camera sees at one instant: the scene, the webcam or a video file, through the manual settings.

import { createColorGrade } from '#dev/scene/color-grade.js'
import { drawFrameStrip } from '#dev/scene/frame-strip.js'
import { drawScene } from '#dev/scene/scene.js'

const FRAME_SIZE = [640, 360]
const LENS_ZOOMS = { wide: 1, ultraWide: 0.7, telephoto: 1.6, front: 1.15 }
const SUBJECT_FOCUS = 0.5
const MAX_BLUR_FRACTION = 0.02

export const createContext = (width, height) =>
  new OffscreenCanvas(width, height).getContext('2d', { alpha: false, willReadFrequently: true })

/** Sets a canvas's size only if it differs, because setting it reallocates the canvas. */
export function resizeCanvas (canvas, { width, height }) {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
}

export const orientSize = ([longEdge, shortEdge], isLandscape) =>
  isLandscape ? { width: longEdge, height: shortEdge } : { width: shortEdge, height: longEdge }

export async function encodeJpeg (canvas, quality) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality })
  return new Uint8Array(await blob.arrayBuffer())
}

function drawSourceFrame (context, frame, grade) {
  const { width, height } = context.canvas
  frame.drawWithFit(context, { fit: 'cover' })
  if (grade.isIdentity) return
  const imageData = context.getImageData(0, 0, width, height)
  grade.gradePixels(imageData.data)
  context.putImageData(imageData, 0, 0)
}

function applyDefocus (context, focus) {
  const blurPx = Math.abs(focus - SUBJECT_FOCUS) * MAX_BLUR_FRACTION * context.canvas.width
  context.filter = `blur(${blurPx}px)`
  context.drawImage(context.canvas, 0, 0)
  context.filter = 'none'
}

/** The sensor's `state` is read at each call. Files are always SDR; only monitoring shows Log or HLG. */
export function createFrameRenderer ({ state, angle, getSourceFrame }) {
  const contexts = { file: createContext(1, 1), monitor: createContext(1, 1) }
  let grades = {}

  function getColorGrade (destination) {
    const { settings } = state
    if (grades.settings !== settings) {
      grades = { settings, file: createColorGrade({ ...settings, colour: 'SDR' }), monitor: createColorGrade(settings) }
    }
    return grades[destination]
  }

  function drawFrame (context, sceneUs, destination) {
    const { lensId, focus } = state.settings
    const grade = getColorGrade(destination)
    if (getSourceFrame()) drawSourceFrame(context, getSourceFrame(), grade)
    else drawScene(context, { angle, sceneUs, lensZoom: LENS_ZOOMS[lensId], gradeColor: grade.gradeColor })
    if (focus !== 'auto') applyDefocus(context, focus)
  }

  return {
    /** Returns a canvas that the next call for the same `destination`, `file` or `monitor`, overwrites. */
    renderFrame ({ sceneUs, isLandscape, destination }) {
      const context = contexts[destination]
      resizeCanvas(context.canvas, orientSize(FRAME_SIZE, isLandscape))
      drawFrame(context, sceneUs, destination)
      drawFrameStrip(context, { slot: state.slot, sceneUs })
      return context.canvas
    },
    renderPhoto ({ sceneUs, width, height }) {
      const context = createContext(width, height)
      drawFrame(context, sceneUs, 'file')
      return encodeJpeg(context.canvas, 0.9)
    }
  }
}

// Draws what the camera sees at one instant: the scene, the webcam or a video file, through its settings.

import { createColorGrade, SCENE_KELVIN } from '#dev/scene/color-grade.js'
import { drawFrameStrip } from '#dev/scene/frame-strip.js'
import { drawScene } from '#dev/scene/scene.js'

import { createLightMeter, FOCUS_BY_LAYER } from './light-meter.js'

const FRAME_SIZE = [640, 360]
const SENSOR_SIZE = [640, 480]
const LENS_ZOOMS = { wide: 1, ultraWide: 0.7, telephoto: 1.6, front: 1.15 }
// Each pixel is one metering spot.
const SPOT_GRID_SIZE = [32, 18]
// The focus error up to which each layer is sharp. The background's covers the default focus, so an ordinary frame
// needs no blur.
const DEPTH_OF_FIELD_BY_LAYER = { background: 0.31, foreground: 0 }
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

function drawSourceFrame (context, frame, zoom) {
  const { width, height } = context.canvas
  const scale = zoom * Math.max(width / frame.displayWidth, height / frame.displayHeight)
  const [drawnWidth, drawnHeight] = [scale * frame.displayWidth, scale * frame.displayHeight]
  frame.draw(context, (width - drawnWidth) / 2, (height - drawnHeight) / 2, drawnWidth, drawnHeight)
}

function gradeCanvas (context, grade) {
  if (grade.isIdentity) return
  const imageData = context.getImageData(0, 0, context.canvas.width, context.canvas.height)
  grade.gradePixels(imageData.data)
  context.putImageData(imageData, 0, 0)
}

/** The sensor's `state` is read at each call. Files are always SDR; only monitoring shows Log or HLG. */
export function createFrameRenderer ({ state, angle, getSourceFrame }) {
  const contexts = { file: createContext(1, 1), monitor: createContext(1, 1) }
  const layerContext = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })
  const lightMeter = createLightMeter(angle)
  const grades = {}

  const computeValues = () => lightMeter.computeValues(state.settings, getSourceFrame() ? SCENE_KELVIN : angle.kelvin)

  function getColorGrade (destination) {
    const { exposureGain, wbKelvin, tint } = computeValues()
    const options = { colour: destination === 'file' ? 'SDR' : state.settings.colour, exposureGain, wbKelvin, tint }
    const key = JSON.stringify(options)
    if (grades[destination]?.key !== key) grades[destination] = { key, ...createColorGrade(options) }
    return grades[destination]
  }

  /** A webcam's or a file's frame is all foreground. */
  function drawLayer (context, { layer, sceneUs, grade }) {
    const { settings: { lensId, zoom }, isSideways } = state
    if (!getSourceFrame()) {
      const lensZoom = LENS_ZOOMS[lensId] * zoom
      drawScene(context, { angle, layer, sceneUs, lensZoom, isSideways, gradeColor: grade.gradeColor })
    } else if (layer === 'foreground') {
      drawSourceFrame(context, getSourceFrame(), zoom)
      gradeCanvas(context, grade)
    }
  }

  function renderLayer (size, options) {
    resizeCanvas(layerContext.canvas, size)
    layerContext.clearRect(0, 0, size.width, size.height)
    drawLayer(layerContext, options)
    return layerContext
  }

  function drawFrame (context, sceneUs, destination) {
    const { focus } = computeValues()
    for (const [layer, layerFocus] of Object.entries(FOCUS_BY_LAYER)) {
      const options = { layer, sceneUs, grade: getColorGrade(destination) }
      const defocus = Math.abs(focus - layerFocus) - DEPTH_OF_FIELD_BY_LAYER[layer]
      if (defocus > 0) {
        context.filter = `blur(${defocus * MAX_BLUR_FRACTION * context.canvas.width}px)`
        context.drawImage(renderLayer(context.canvas, options).canvas, 0, 0)
        context.filter = 'none'
      } else {
        drawLayer(context, options)
      }
    }
  }

  function sampleSpot (point, sceneUs) {
    const size = orientSize(SPOT_GRID_SIZE, state.isLandscape)
    const [x, y] = [Math.round(point.x * (size.width - 1)), Math.round(point.y * (size.height - 1))]
    const readPixel = (layer) =>
      renderLayer(size, { layer, sceneUs, grade: createColorGrade({ colour: 'SDR' }) }).getImageData(x, y, 1, 1).data
    const layer = readPixel('foreground')[3] > 0 ? 'foreground' : 'background'
    const [red, green, blue] = readPixel(layer)
    return { layer, level: (red + green + blue) / 3 }
  }

  return {
    applySettings: (sceneUs) => lightMeter.meterScene(state.settings, (point) => sampleSpot(point, sceneUs)),
    readMetering () {
      const { exposureGain, ...metering } = computeValues()
      return metering
    },
    /** Returns a canvas that the next call for the same `destination`, `file` or `monitor`, overwrites. */
    renderFrame ({ sceneUs, isLandscape, isWholeSensor, destination }) {
      const context = contexts[destination]
      resizeCanvas(context.canvas, orientSize(isWholeSensor ? SENSOR_SIZE : FRAME_SIZE, isLandscape))
      drawFrame(context, sceneUs, isWholeSensor ? 'file' : destination)
      drawFrameStrip(context, { slot: state.slot, sceneUs })
      return context.canvas
    },
    /** A centred crop of the sensor's picture, or of a video frame. */
    renderPhoto ({ sceneUs, width, height, isWholeSensor }) {
      const source = orientSize(isWholeSensor ? SENSOR_SIZE : FRAME_SIZE, state.isLandscape)
      const scale = Math.max(width / source.width, height / source.height)
      const sourceContext = createContext(Math.round(source.width * scale), Math.round(source.height * scale))
      drawFrame(sourceContext, sceneUs, 'file')
      const { canvas } = sourceContext
      const context = createContext(width, height)
      context.drawImage(canvas, (width - canvas.width) / 2, (height - canvas.height) / 2)
      return encodeJpeg(context.canvas, 0.9)
    }
  }
}

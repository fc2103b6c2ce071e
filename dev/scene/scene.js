// One animated scene, two people talking at a table, and the four angles from which the phones film it.

import { drawFrontBackground, drawFrontForeground } from './front-view.js'
import { createPainter } from './painter.js'
import { drawTopView } from './top-view.js'

const FRONT_LAYERS = { background: drawFrontBackground, foreground: drawFrontForeground }
const TOP_LAYERS = { foreground: drawTopView }

// `voiceGains` is how loud each speaker is at this camera's microphone. `humHz` is a faint steady tone
// by which tests tell the microphones apart. `illuminance` is relative to the first angle's, and `kelvin` is the result
// of automatic white balance, so the angles differ until Match all is used.
const ANGLES = [
  { layers: FRONT_LAYERS, x: 0, y: 0, zoom: 1, illuminance: 1, kelvin: 5600, voiceGains: [0.35, 0.35], humHz: 40 },
  {
    layers: FRONT_LAYERS, x: -235, y: -25, zoom: 2.2, illuminance: 1.25, kelvin: 6400, voiceGains: [1, 0.12], humHz: 50
  },
  { layers: FRONT_LAYERS, x: 235, y: -25, zoom: 2.2, illuminance: 0.8, kelvin: 4900, voiceGains: [0.12, 1], humHz: 60 },
  { layers: TOP_LAYERS, isPointingDown: true, illuminance: 0.5, kelvin: 5200, voiceGains: [0.25, 0.25], humHz: 70 }
]

export const getPhoneAngle = (phoneNumber) => ANGLES[(phoneNumber - 1) % ANGLES.length]

/** Draws one `layer`: `background` or `foreground`. */
export function drawScene (context, { angle, layer, sceneUs, lensZoom, isSideways, gradeColor }) {
  const { width, height } = context.canvas
  const painter = createPainter(context, gradeColor)
  const scale = lensZoom * Math.max(width, height) / 1600
  const transform = { x: width / 2, y: height / 2, scale, radians: isSideways ? Math.PI / 2 : 0 }
  painter.drawGroup(transform, () => angle.layers[layer]?.(painter, sceneUs / 1e6, angle))
}

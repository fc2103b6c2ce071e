// One animated scene, two people talking at a table, and the four angles from which the phones film it.

import { drawFrontView } from './front-view.js'
import { createPainter } from './painter.js'
import { drawTopView } from './top-view.js'

// `voiceGains` is how loud each speaker is at this camera's microphone. `humHz` is a faint steady tone
// by which tests tell the microphones apart.
const ANGLES = [
  { drawView: drawFrontView, x: 0, y: 0, zoom: 1, voiceGains: [0.35, 0.35], humHz: 40 },
  { drawView: drawFrontView, x: -235, y: -25, zoom: 2.2, voiceGains: [1, 0.12], humHz: 50 },
  { drawView: drawFrontView, x: 235, y: -25, zoom: 2.2, voiceGains: [0.12, 1], humHz: 60 },
  { drawView: drawTopView, voiceGains: [0.25, 0.25], humHz: 70 }
]

export const getPhoneAngle = (phoneNumber) => ANGLES[(phoneNumber - 1) % ANGLES.length]

export function drawScene (context, { angle, sceneUs, lensZoom, gradeColor }) {
  const { width, height } = context.canvas
  const painter = createPainter(context, gradeColor)
  const scale = lensZoom * Math.min(width, height) / 900
  painter.drawGroup({ x: width / 2, y: height / 2, scale }, () => angle.drawView(painter, sceneUs / 1e6, angle))
}

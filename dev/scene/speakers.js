// The two people at the table. Each is drawn facing right, with the origin at the base of the neck.

import { getSpeech } from './conversation.js'

export const SPEAKERS = [
  { x: -250, isMirrored: false, skin: '#e3b394', shade: '#cf9c7c', hair: '#3b2a20', hairHeight: 250, shirt: '#b9693c' },
  { x: 250, isMirrored: true, skin: '#9c6a48', shade: '#855738', hair: '#1a1512', hairHeight: 120, shirt: '#417394' }
]

const FEATURE_COLOR = '#241814'
const MOUTH_COLOR = '#5e2622'
const BLINK_PERIOD_SECONDS = 3.7

/** Returns how far the speaker's hand is raised, from 0 to 1. It follows the recent loudness. */
export function getHandHeight (speakerIndex, sceneSeconds) {
  const delaysSeconds = Array.from({ length: 16 }, (_, index) => index / 32)
  return delaysSeconds.reduce((sum, delay) => sum + getSpeech(speakerIndex, sceneSeconds - delay).loudness, 0) / 10
}

function drawHead ({ fillRectangle, fillEllipse, drawLine }, speakerIndex, sceneSeconds) {
  const { skin, shade, hair, hairHeight } = SPEAKERS[speakerIndex]
  const { loudness } = getSpeech(speakerIndex, sceneSeconds)
  const isBlinking = (sceneSeconds + speakerIndex) % BLINK_PERIOD_SECONDS < 0.12
  const browY = -137 - 4 * loudness
  fillRectangle(hair, -88, -222, 172, hairHeight, [86, 86, 24, 24])
  fillRectangle(shade, -26, -50, 52, 78, 24)
  fillEllipse(skin, 2, -112, 74, 90)
  fillEllipse(hair, -2, -186, 62, 28)
  for (const eyeX of [-12, 42]) {
    fillEllipse(FEATURE_COLOR, eyeX, -118, 7, isBlinking ? 1.5 : 8)
    drawLine(hair, 5, [eyeX - 12, browY], [eyeX, browY - 4], [eyeX + 12, browY])
  }
  drawLine(shade, 6, [18, -108], [25, -88], [15, -85])
  drawLine(MOUTH_COLOR, 5, [-10, -69], [1, -62], [15, -60], [29, -62], [40, -69])
  fillRectangle(MOUTH_COLOR, -4, -64, 38, 22 * loudness, [2, 2, 19, 19])
}

export function drawSpeaker (painter, speakerIndex, sceneSeconds) {
  const { x, isMirrored, skin, shirt } = SPEAKERS[speakerIndex]
  const handY = 215 - 110 * getHandHeight(speakerIndex, sceneSeconds)
  const sway = Math.sin(1.3 * sceneSeconds + 2 * speakerIndex)

  painter.drawGroup({ x, y: 40, isMirrored }, () => {
    painter.fillRectangle(shirt, -140, 0, 280, 260, [90, 90, 0, 0])
    painter.drawGroup({ y: 2 * sway, radians: 0.04 * sway }, () => drawHead(painter, speakerIndex, sceneSeconds))
    painter.drawLine(shirt, 54, [112, 90], [132, 205], [176, handY])
    painter.fillEllipse(skin, 184, handY - 14, 25, 29)
  })
}

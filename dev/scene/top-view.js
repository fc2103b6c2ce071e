// The same table from above, with a turntable that makes every frame differ from the last.

import { getHandHeight, SPEAKERS } from './speakers.js'

const TURNTABLE_RADIANS_PER_SECOND = 2 * Math.PI * (100 / 3) / 60

function drawSpeakerFromAbove ({ fillRectangle, fillEllipse, drawLine }, speakerIndex, sceneSeconds) {
  const { skin, hair, shirt } = SPEAKERS[speakerIndex]
  const handHeight = getHandHeight(speakerIndex, sceneSeconds)
  fillRectangle('#ece7dc', -70, 170, 130, 170)
  for (let y = 200; y < 320; y += 26) drawLine('#a8a197', 5, [-48, y], [38, y])
  fillEllipse('#ece7dc', -180, 250, 34)
  fillEllipse('#4a2e1c', -180, 250, 26)
  for (const [shoulderX, handX, handY] of [[-115, -105, 175], [115, 135 + 60 * handHeight, 175 - 30 * handHeight]]) {
    drawLine(shirt, 54, [shoulderX, 10], [1.25 * shoulderX, 90], [handX, handY - 20])
    fillEllipse(skin, handX, handY + 12, 25, 30)
  }
  fillRectangle(shirt, -145, -55, 290, 120, 60)
  fillEllipse(skin, 8, 34, 60, 62)
  fillEllipse(hair, 3 * Math.sin(1.3 * sceneSeconds + 2 * speakerIndex), 4, 74, 78)
  drawLine('#2e2c2b', 40, [62, 135], [84, 185])
}

export function drawTopView (painter, sceneSeconds) {
  const { fillRectangle, fillEllipse, drawLine, drawGroup } = painter
  fillRectangle('#463f4d', -2000, -2000, 4000, 4000)
  fillRectangle('#9a7650', -660, -130, 1320, 510, 24)
  SPEAKERS.forEach(({ x, isMirrored }, speakerIndex) => {
    drawGroup({ x, y: -230, isMirrored }, () => drawSpeakerFromAbove(painter, speakerIndex, sceneSeconds))
  })

  fillRectangle('#d9d2c3', -150, 70, 300, 260, 8)
  drawGroup({ x: -15, y: 200, radians: sceneSeconds * TURNTABLE_RADIANS_PER_SECOND % (2 * Math.PI) }, () => {
    fillEllipse('#1d1b1a', 0, 0, 115)
    fillEllipse('#c9a24a', 0, 0, 42)
    drawLine('#ece7dc', 8, [0, 14], [0, 104])
  })
  drawLine('#67625b', 9, [125, 95], [120, 210], [70, 255])
}

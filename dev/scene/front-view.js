// The studio from the front, in scene units: the wide angle sees 1600 by 900 around the origin.

import { SPEAKER_INDICES } from './conversation.js'
import { drawSpeaker, SPEAKERS } from './speakers.js'

const BOOK_COLORS = ['#c9a24a', '#a4503c', '#d9d2c3', '#4f7d8c', '#7a5c8a', '#c9a24a', '#d9d2c3']

function drawWall ({ fillRectangle, fillEllipse, drawLine, drawGroup }, sceneSeconds) {
  fillRectangle('#56463b', -2000, -2000, 2000, 4000)
  fillRectangle('#3b4c45', 0, -2000, 2000, 4000)
  fillRectangle('#3d4751', -170, -2000, 340, 4000)
  for (let x = -150; x < 170; x += 58) fillRectangle('#353e47', x, -2000, 10, 4000)

  fillRectangle('#2f2620', -730, -300, 290, 330)
  for (const x of [-718, -580]) {
    fillRectangle('#a9cbe0', x, -288, 128, 148)
    fillRectangle('#c9dde6', x, -130, 128, 148)
  }
  fillEllipse('#fffaf0', -655 + 14 * Math.sin(sceneSeconds / 3), -225, 44, 17)

  fillRectangle('#8a6a48', 450, -130, 320, 14)
  BOOK_COLORS.forEach((color, index) => fillRectangle(color, 560 + 28 * index, -130, 24, -78 - 13 * (index % 3)))
  for (const tipX of [-70, -30, 15, 60]) drawLine('#5f9463', 26, [660, 170], [660 + tipX, Math.abs(tipX) - 10])
  fillRectangle('#c8bba6', 615, 150, 90, 130, 10)

  drawGroup({ y: -270 }, () => {
    fillEllipse('#1f2429', 0, 0, 68)
    fillEllipse('#ece7dc', 0, 0, 59)
    drawLine('#1f2429', 7, [-24, -18], [0, 0], [34, -28])
    drawGroup({ radians: Math.PI * sceneSeconds / 30 }, () => drawLine('#c8412c', 3, [0, 10], [0, -52]))
  })
}

function drawTable ({ fillRectangle, drawLine, drawGroup }) {
  fillRectangle('#9a7650', -2000, 270, 4000, 90)
  fillRectangle('#6b5035', -2000, 360, 4000, 2000)
  for (const { x, isMirrored } of SPEAKERS) {
    drawGroup({ x, isMirrored }, () => {
      drawLine('#1d1b1a', 10, [40, 312], [110, 312], [75, 312], [75, 170])
      drawLine('#2e2c2b', 44, [82, 175], [58, 110])
      fillRectangle('#ece7dc', -190, 258, 54, 64, [2, 2, 12, 12])
    })
  }
}

/** The wall has another translation and scale than the table, which gives each camera position its parallax. */
export function drawFrontBackground (painter, sceneSeconds, { x, y, zoom }) {
  const wallZoom = Math.sqrt(zoom)
  const wallTransform = { x: -1.7 * x * wallZoom, y: -y * wallZoom, scale: wallZoom }
  painter.drawGroup(wallTransform, () => drawWall(painter, sceneSeconds))
}

export function drawFrontForeground (painter, sceneSeconds, { x, y, zoom }) {
  painter.drawGroup({ x: -x * zoom, y: -y * zoom, scale: zoom }, () => {
    for (const speakerIndex of SPEAKER_INDICES) drawSpeaker(painter, speakerIndex, sceneSeconds)
    drawTable(painter)
  })
}

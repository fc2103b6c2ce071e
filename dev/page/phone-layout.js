// Sizes of the phone cards, and the scale at which all of them fit the window.

import { getScreenMetrics } from '#dev/device-models.js'

export const CARD_GAP = 16
export const BEZEL_WIDTH = 10
const MIN_SCALE_PERCENT = 45

/** The style sheets have the same breakpoint. */
export const isWindowNarrow = () => window.matchMedia('(max-width: 720px)').matches

/** A portrait card has its name and its buttons on separate rows. */
export const getToolbarHeight = (phone) => phone.controls.isLandscape ? 36 : 60

export function getBodySize (phone, bezelWidth) {
  const { width, height } = getScreenMetrics(phone.model, phone.controls.isLandscape)
  return { width: width + 2 * bezelWidth, height: height + 2 * bezelWidth }
}

/** Returns the height of the cards once they are wrapped into rows, as `flex-wrap` does. */
function computeGridHeight (phones, scale, availableWidth) {
  const rows = []
  for (const phone of phones) {
    const body = getBodySize(phone, BEZEL_WIDTH)
    const card = { width: body.width * scale, height: body.height * scale + getToolbarHeight(phone) }
    const row = rows.at(-1)
    if (card.width > availableWidth) return Infinity
    if (row && row.width + CARD_GAP + card.width <= availableWidth) {
      row.width += CARD_GAP + card.width
      row.height = Math.max(row.height, card.height)
    } else {
      rows.push(card)
    }
  }
  return rows.reduce((height, row) => height + row.height + CARD_GAP, -CARD_GAP)
}

/** Returns the largest scale, up to 1, at which every card is visible. Below the minimum, the grid scrolls instead. */
export function computeGridScale (phones, { width, height }) {
  let percent = 100
  while (percent > MIN_SCALE_PERCENT && computeGridHeight(phones, percent / 100, width) > height) percent--
  return percent / 100
}

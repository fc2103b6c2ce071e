// The arrangement of a switcher button's number and text, from the button's size. All sizes are in dp.

import { clampValue } from '#core/foundation/common/numbers.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

export const ROW_NUMBER_WIDTH = 64

// The minimum sizes for four lines of text, under the number or beside it.
const MIN_COLUMN_SIZE = { width: 128, height: 110 }
const MIN_ROW_SIZE = { width: 192, height: 76 }
const ROW_NUMBER_SIZE = 40
// The text of a column grows in proportion to the button above this size.
const UNSCALED_COLUMN_SIZE = { width: 160, height: 140 }
const MAX_TEXT_SCALE = 1.5
const TEXT_INSET = 2 * (SPACING.xs + BORDER_WIDTH)

/** With `hasDetails` the battery, storage and level fit. With `isRow` the text is beside the number. */
export function computeButtonLayout ({ width, height }) {
  const isAtLeast = (size) => width >= size.width && height >= size.height
  const isRow = !isAtLeast(MIN_COLUMN_SIZE) && isAtLeast(MIN_ROW_SIZE)
  const sizeRatio = Math.min(width / UNSCALED_COLUMN_SIZE.width, height / UNSCALED_COLUMN_SIZE.height)

  return {
    isRow,
    hasDetails: isRow || isAtLeast(MIN_COLUMN_SIZE),
    numberSize: isRow ? ROW_NUMBER_SIZE : clampValue(Math.round(height * 0.4) - 20, 28, 120),
    textScale: clampValue(sizeRatio, 1, MAX_TEXT_SCALE),
    textWidth: width - TEXT_INSET - (isRow ? ROW_NUMBER_WIDTH : 0)
  }
}

// Geometry checks for a screen that does not scroll.

import assert from 'node:assert/strict'

const MIN_TARGET_SIZE = 48

/** Returns `{ name, left, top, right, bottom }` for each visible control. */
export function readControlBoxes (phone) {
  return phone.screen.locator('[role=button], [role=switch], [role=timer]').filter({ visible: true })
    .evaluateAll((elements) => elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      isTarget: element.role !== 'timer',
      isInStatusLine: element.closest('[aria-label="Status line"]') !== null,
      ...element.getBoundingClientRect().toJSON()
    })))
}

/** The shortest distance between two boxes; negative if they overlap. */
export function measureGap (first, second) {
  const gaps = [['left', 'right'], ['top', 'bottom']]
    .map(([start, end]) => Math.max(first[start] - second[end], second[start] - first[end]))
  return gaps.every((gap) => gap > 0) ? Math.hypot(...gaps) : Math.max(...gaps)
}

/** Asserts that every control is on the screen, large enough for a thumb, and overlaps no other. */
export async function assertControlLayout (phone) {
  const boxes = await readControlBoxes(phone)
  const [width, height] = await phone.getFrame().evaluate(() => [innerWidth, innerHeight])

  for (const [index, box] of boxes.entries()) {
    assert.ok(box.left >= 0 && box.top >= 0 &&
      box.right <= width && box.bottom <= height, `"${box.name}" is off the screen`)
    assert.ok(
      !box.isTarget || Math.min(box.width, box.height) >= MIN_TARGET_SIZE, `"${box.name}" is ${box.width}×${box.height}`
    )
    for (const other of boxes.slice(index + 1)) {
      // The status line's targets extend behind its own timecode, which takes no touch.
      const isBehindTimecode = box.isInStatusLine && other.isInStatusLine && !box.isTarget
      assert.ok(isBehindTimecode || measureGap(box, other) >= 0, `"${box.name}" overlaps "${other.name}"`)
    }
  }
}

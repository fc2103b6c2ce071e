import assert from 'node:assert/strict'
import { test } from 'node:test'

import { listSwitches, reduceTakeEvents } from '#core/shoot/journal/take-state.js'
import { createSwitcher } from '#core/shoot/switcher/switcher.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { START_EVENT } from './journal-fixtures.js'

function setUpSwitcher () {
  const time = createVirtualTime()
  const undoStates = []
  let take = reduceTakeEvents(null, [START_EVENT])
  const switcher = createSwitcher({
    clock: time.createClock(),
    getTake: () => take,
    appendEvent: (event) => { take = reduceTakeEvents(take, [event]) },
    onUndoChange: (canUndo) => undoStates.push(canUndo)
  })
  const convertToSessionUs = (takeMs) => take.header.startUs + takeMs * 1000

  return {
    time,
    undoStates,
    undoSwitch: switcher.undoSwitch,
    tapSlot: (slot, touchMs, nowMs = touchMs) =>
      switcher.switchAngle({ slot, touchUs: convertToSessionUs(touchMs), nowUs: convertToSessionUs(nowMs) }),
    listEntries: () => listSwitches(take.lastSwitch).map(({ atFrame, slot }) => [atFrame, slot])
  }
}

// Frames last 40 ms. A tap is [slot, touchMs, nowMs], and an entry is [atFrame, slot].
const CASES = {
  'a repeat tap on the on-air slot does nothing': [[[1, 100], [2, 400], [2, 800]], [[10, 2]]],
  'two taps in one frame keep the last': [[[2, 400], [3, 439]], [[10, 3]]],
  'taps in adjacent frames are both kept': [[[2, 439], [3, 440]], [[10, 2], [11, 3]]],
  'a tap back to the previous angle in the same frame leaves no switch': [[[2, 400], [3, 800], [2, 810]], [[10, 2]]],
  'a tap before frame 0 switches at frame 0': [[[2, -300]], [[0, 2]]],
  'a request dated before the last switch follows it': [[[2, 800], [3, 400, 1000]], [[20, 2], [21, 3]]],
  'a touch time in the future counts as now': [[[2, 9000, 400]], [[10, 2]]]
}

for (const [name, [taps, expectedEntries]] of Object.entries(CASES)) {
  test(name, () => {
    const { tapSlot, listEntries } = setUpSwitcher()
    for (const tap of taps) tapSlot(...tap)
    assert.deepEqual(listEntries(), expectedEntries)
  })
}

test('Undo removes only the last switch, for five seconds', async () => {
  const { time, undoStates, undoSwitch, tapSlot, listEntries } = setUpSwitcher()
  tapSlot(2, 400)
  await time.advanceClock(3000)
  tapSlot(3, 3400)
  await time.advanceClock(4999)
  assert.deepEqual([undoSwitch(), undoSwitch()], [true, false])

  tapSlot(4, 9000)
  await time.advanceClock(5000)

  assert.equal(undoSwitch(), false)
  assert.deepEqual(listEntries(), [[10, 2], [225, 4]])
  assert.deepEqual(undoStates, [true, false, true, false])
})

// The rules of live switching: which journal events a tap or an Undo becomes. Each takes constant time.

import { getOnAirSlot, getTakeFrame } from '#core/shoot/journal/take-state.js'

const UNDO_WINDOW_MS = 5000

function findSwitchEvent (take, { slot, touchUs, nowUs }) {
  if (slot === getOnAirSlot(take)) return null
  const { header, lastSwitch } = take
  const touchFrame = getTakeFrame(header, touchUs)
  // A request that is dated before the last switch follows it, so that the edit ends on the angle that the tally shows.
  const orderedFrame = touchFrame < lastSwitch?.atFrame ? lastSwitch.atFrame + 1 : touchFrame
  const atFrame = Math.min(orderedFrame, getTakeFrame(header, nowUs))
  const isReverted = lastSwitch?.atFrame === atFrame &&
    slot === getOnAirSlot({ header, lastSwitch: lastSwitch.previous })
  return isReverted ? { type: 'undo', atFrame } : { type: 'switch', atFrame, slot }
}

/**
 * @param {() => object} options.getTake The rolling TakeState.
 * @param {(event: object) => void} options.appendEvent
 * @param {(canUndo: boolean) => void} options.onUndoChange
 */
export function createSwitcher ({ clock, getTake, appendEvent, onUndoChange }) {
  let undoable = null

  function setUndoableFrame (atFrame) {
    const couldUndo = undoable !== null
    undoable?.cancelTimeout()
    undoable = atFrame === null ? null : { atFrame, cancelTimeout: clock.scheduleTimeout(clearUndo, UNDO_WINDOW_MS) }
    if (couldUndo !== (undoable !== null)) onUndoChange(!couldUndo)
  }

  const clearUndo = () => setUndoableFrame(null)

  return {
    clearUndo,

    /** `touchUs` and `nowUs` are session time. Returns false for a repeat tap on the on-air slot. */
    switchAngle ({ slot, touchUs, nowUs }) {
      const event = findSwitchEvent(getTake(), { slot, touchUs, nowUs })
      if (!event) return false
      appendEvent(event)
      setUndoableFrame(event.type === 'switch' ? event.atFrame : null)
      return true
    },

    /** Removes the last switch from the edit. Returns false once its five seconds have passed. */
    undoSwitch () {
      if (!undoable) return false
      appendEvent({ type: 'undo', atFrame: undoable.atFrame })
      clearUndo()
      return true
    }
  }
}

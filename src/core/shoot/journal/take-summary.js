// A take's current cameras, on-air slot and stop time. A member acts on these while its journal copy is incomplete.

import { getOnAirSlot } from './take-state.js'

export function createTakeSummary (journal) {
  const take = journal.getTake()
  return { ...journal.getVersion(), cameras: take.cameras, onAirSlot: getOnAirSlot(take), stopUs: take.stopUs }
}

/** Returns the TakeState of `journal`, brought forward by `summary` if that is ahead of it. `summary` may be null. */
export function applyTakeSummary (journal, summary) {
  if (summary?.takeId !== journal.takeId || !journal.isBehind(summary.versionVector)) return journal.getTake()
  const { cameras, onAirSlot, stopUs } = summary
  return { ...journal.getTake(), cameras, onAirSlot, stopUs, lastSwitch: null }
}

// Checks every take of one host, once it has reconnected to its cameras.

import { isDeepStrictEqual } from 'node:util'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'

import { assertAlignment, assertCoverage, assertOnAir, identifyClips, ROUNDING_FRAME_COUNT } from './check-clips.js'
import { assertGuarantee } from './violation.js'

/** Returns the true time of the Cut at which `record` ends, or null if that time is unknown. */
function findStopUs ({ take, record, hasKnownTime }) {
  if (record.isStopUnknown) {
    assertGuarantee('integrity', take.stops.length === 0 || take.mayLackEvents, `${take.label} has lost its stop`)
    return null
  }
  const isAtEnd = ({ atUs }) =>
    Math.abs(Math.max(0, atUs - take.startUs) / take.frameUs - record.frameCount) < ROUNDING_FRAME_COUNT
  const stop = take.stops.find(isAtEnd)
  const message = `${take.label} ends at frame ${record.frameCount}, where no stop was requested`
  assertGuarantee('integrity', stop || !take.stops.every(hasKnownTime), message)
  return stop?.atUs ?? null
}

/** Clock evidence moves the events of a later boot, so only those of the first must be unchanged. */
function assertEvents ({ take, record }) {
  if (take.mayLackEvents) return
  const hasItem = (items, expected) => items.some((item) => isDeepStrictEqual(item, expected))
  // A frame has one switch, and every switch before frame 0 counts as that frame. So a later boot's switch, which is
  // dated to within a frame, can replace one of the first boot.
  const isReplaced = ({ atFrame }) => record.switches.some((other) => other.atFrame === atFrame) &&
    take.switches.some(({ bootId, atUs }) =>
      bootId !== take.bootId && atUs < take.startUs + (atFrame + 2) * take.frameUs)
  const hasSwitches = take.switches
    .every(({ bootId, entry }) => bootId !== take.bootId || hasItem(record.switches, entry) || isReplaced(entry))
  const hasMarkers = [...take.markers.values()].every(({ bootId, marker }) =>
    bootId === take.bootId ? hasItem(record.markers, marker) : record.markers.some(({ id }) => id === marker.id))
  const message = `${take.label} has other events than its host accepted`
  assertGuarantee('integrity', hasSwitches && record.switches.length <= take.switches.length, `${message}: switches`)
  assertGuarantee('integrity', hasMarkers && record.markers.length === take.markers.size, `${message}: markers`)
}

async function assertTake ({ truth, take, record }) {
  const boots = truth.linkBoots(take.bootId, [take.host, ...take.host.members])
  const hasKnownTime = (item) =>
    boots.hasSample(item) && !item.mayLackTimes && boots.getUncertaintyUs(item) < take.frameUs
  const stopUs = findStopUs({ take, record, hasKnownTime })
  const clipsByFootage = await identifyClips({ truth, take, record })
  const context = { truth, take, record, boots, hasKnownTime, stopUs, clipsByFootage }
  for (const assertPart of [assertAlignment, assertCoverage, assertOnAir, assertEvents]) assertPart(context)
}

export async function assertTakes ({ truth }, host) {
  const [takes, records] = [truth.listTakes(host), host.select(selectAllTakes)]
  const storedTakes = takes.filter(({ mayLackEvents, mayLackNumber }) => !mayLackEvents && !mayLackNumber)
  const hasUniqueNumbers = new Set(storedTakes.map(({ number }) => number)).size === storedTakes.length
  assertGuarantee('integrity', hasUniqueNumbers, `${host.name} used a take number twice`)
  for (const { id, number } of records) {
    assertGuarantee('integrity', truth.takesById.has(id), `nobody rolled take ${number} of ${host.name}`)
  }
  for (const take of takes.filter(({ isDeleted }) => !isDeleted)) {
    const record = records.find(({ id }) => id === take.id)
    const hasFootage =
      truth.listFootages().some((footage) => footage.take === take && footage.endUs && !footage.isDeleted)
    assertGuarantee('coverage', record || (take.mayLackEvents && !hasFootage), `${take.label} is not listed`)
    if (record) await assertTake({ truth, take, record })
  }
}

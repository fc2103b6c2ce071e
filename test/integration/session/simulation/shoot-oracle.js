// Records what the host accepted and what the cameras encoded during a simulated shoot, and checks the final takes.

import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'

import { getProxyPath } from '#core/capture/recordings/recording.js'
import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectCurrentTake, selectMarkers, selectSwitches } from '#core/shoot/session/session-selectors.js'
import { readClipStartTrueUs } from '#test/fakes/fake-media-file.js'

const hashFile = async (mediaStore, path) => createHash('sha256').update(await mediaStore.get(path)).digest('hex')
const sortBy = (items, key) => [...items].sort((left, right) => left[key] < right[key] ? -1 : 1)

export function createShootOracle ({ time }) {
  const expectedTakes = new Map()
  const proxyHashes = new Map()
  const getExpectedTake = (host) => expectedTakes.get(host.select(selectCurrentTake)?.id)

  async function assertClip ({ host, take, clip }) {
    const { mediaStore } = host.services
    const label = `take ${take.number}, slot ${clip.slot}, clip ${clip.id}`
    const expectedHash = proxyHashes.get(getProxyPath(clip.proxyId))
    assert.equal(await hashFile(mediaStore, clip.proxyPath), expectedHash, `${label}: SHA-256 differs`)
    const firstFrameTrueUs = await readClipStartTrueUs(mediaStore, clip)
    const errorMs = clip.offsetMs - (firstFrameTrueUs - expectedTakes.get(take.id).startTrueUs) / 1000
    assert.ok(Math.abs(errorMs) < 1000 / take.fps, `${label}: offsetMs is off by ${errorMs}`)
  }

  function assertClipsCollected (take, devices) {
    const expectedIds = devices.flatMap((device) => device.select(selectAllRecordings))
      .filter((recording) => recording.take.id === take.id)
      .filter(({ status, offsetMs }) => status !== 'damaged' && offsetMs < take.durationMs)
      .map(({ id }) => id)
    const missingIds = expectedIds.filter((id) => !take.clips.some((clip) => clip.id === id))
    assert.deepEqual(missingIds, [], `take ${take.number} lacks clips ${missingIds}`)
  }

  return {
    /** Call after each start of the host's app. */
    subscribeToHost (host) {
      subscribeToSelector(host.runtime.store, selectCurrentTake, (header) => {
        if (!header || expectedTakes.has(header.id)) return
        expectedTakes.set(header.id, { startTrueUs: time.getTrueUs() + 500_000, switches: new Map(), markers: new Map() })
      })
      subscribeToSelector(host.runtime.store, selectMarkers, (markers) => {
        for (const marker of markers) getExpectedTake(host).markers.set(marker.id, marker)
      })
    },

    /** Runs a tap or an Undo. Only the switches that such an action adds or removes change what is expected. */
    recordSwitches (host, runAction) {
      const previousSwitches = host.select(selectSwitches)
      runAction()
      const switches = host.select(selectSwitches)
      const expected = getExpectedTake(host)?.switches
      const subtractSwitches = (left, right) =>
        left.filter(({ atFrame, slot }) => !right.some((other) => other.atFrame === atFrame && other.slot === slot))
      for (const { atFrame } of subtractSwitches(previousSwitches, switches)) expected.delete(atFrame)
      for (const entry of subtractSwitches(switches, previousSwitches)) expected.set(entry.atFrame, entry)
    },

    async recordProxy (mediaStore, proxyPath) { proxyHashes.set(proxyPath, await hashFile(mediaStore, proxyPath)) },

    /** Returns the counts of what was checked. */
    async assertTakes ({ host, devices }) {
      const takes = host.select(selectAllTakes)
      for (const [takeId, expected] of expectedTakes) {
        const { switches = [], markers = [] } = takes.find(({ id }) => id === takeId) ?? {}
        assert.deepEqual(switches, sortBy(expected.switches.values(), 'atFrame'))
        assert.deepEqual(sortBy(markers, 'id'), sortBy(expected.markers.values(), 'id'))
      }
      for (const take of takes) {
        assertClipsCollected(take, devices)
        for (const clip of take.clips) await assertClip({ host, take, clip })
      }
      const countItems = (key) => takes.flatMap((take) => take[key]).length
      return { switchCount: countItems('switches'), markerCount: countItems('markers'), clipCount: countItems('clips') }
    }
  }
}

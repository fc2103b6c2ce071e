// The only writer of clock evidence. It runs in every role and outside any session, so a take's placement keeps
// improving after Cut.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'

import { getBootKey } from './boot-graph.js'
import { clockEvidenceSlice, selectClockEvidence, selectClockSeriesById } from './clock-evidence-slice.js'
import { startClockSampler } from './clock-sampler.js'
import { CLOCK_SERIES_FORMAT, findExcessSeries, mergeSamples } from './clock-series.js'
import { startEvidenceSender } from './evidence-sender.js'

export function createClockEvidenceController ({ store, clock, logger, recordStore, hub, clockSync }) {
  const disposer = createDisposer()
  const collection = createPersistedCollection({
    store,
    clock,
    recordStore,
    // A failed write is logged and not shown, because it is retried and the user cannot act on it.
    notices: { holdError: (error) => logger.warn('clock evidence was not stored', error) },
    keyPrefix: 'clock-series/',
    format: CLOCK_SERIES_FORMAT,
    selectById: selectClockSeriesById,
    actions: clockEvidenceSlice.actions
  })

  /** Resolves to whether the series is stored. */
  async function addSamples ({ member, host, wallOriginUs, samples }) {
    const id = `${getBootKey(member)}/${getBootKey(host)}`
    const knownSamples = selectClockSeriesById(store.getState(), id)?.samples ?? []
    const newSamples = samples.filter(({ atUs }) => knownSamples.every((sample) => sample.atUs !== atUs))
    if (newSamples.length === 0 || member.deviceId === host.deviceId) return collection.flushEntity(id)

    const revision = Math.max(0, ...selectClockEvidence(store.getState()).map((series) => series.revision)) + 1
    const series = { id, revision, member, host, wallOriginUs, samples: mergeSamples(knownSamples, newSamples) }
    const isStored = collection.saveEntity(series)
    const excessSeries = findExcessSeries(selectClockEvidence(store.getState()), member.deviceId)
    if (excessSeries) collection.removeEntity(excessSeries.id)
    return isStored
  }

  const handleOwnSample = ({ bootId, host, sample }) => addSamples({
    member: { deviceId: selectLocalDeviceId(store.getState()), bootId },
    host,
    wallOriginUs: Math.round(clock.getWallTimeMs() * 1000 - clock.getMonotonicUs()),
    samples: [sample]
  })

  async function handlePeerSamples ({ peer: { deviceId }, body: { bootId, ...fields } }) {
    if (await addSamples({ ...fields, member: { deviceId, bootId } })) return
    throw new AppError('storage/write-failed', `the clock samples of bootId ${bootId} are not stored`)
  }

  return {
    async initialize () {
      disposer.add(collection.dispose)
      // Sampling starts even if the stored series cannot be listed.
      await collection.loadEntities().finally(() => disposer.add(
        hub.onCommand('clock/evidence', handlePeerSamples),
        startClockSampler({ clock, clockSync, onSample: handleOwnSample }),
        startEvidenceSender({ store, clock, logger, hub })
      ))
    },
    dispose: disposer.dispose
  }
}

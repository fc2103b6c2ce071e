// Sends each connected peer the samples that this device has measured, until that peer has stored them. Samples against
// other hosts go too, because they can be the only path between two boots.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { selectClockEvidence } from './clock-evidence-slice.js'
import { MAX_MESSAGE_SAMPLE_COUNT, sortNewestFirst } from './clock-series.js'

// The delay before each message about an earlier boot or another host, so that these delay few pings on a slow link.
const BACKLOG_INTERVAL_MS = 1000

/** Returns the function that stops it. */
export function startEvidenceSender ({ store, clock, logger, hub }) {
  const disposer = createDisposer()
  const confirmedSamplesByDeviceId = new Map()

  function listPeerJobs (deviceId, ownSeries) {
    if (!confirmedSamplesByDeviceId.has(deviceId)) confirmedSamplesByDeviceId.set(deviceId, new WeakSet())
    const confirmedSamples = confirmedSamplesByDeviceId.get(deviceId)
    return ownSeries.flatMap(({ id, member: { bootId }, host, wallOriginUs, samples: allSamples }) => {
      const samples = allSamples.filter((sample) => !confirmedSamples.has(sample)).slice(-MAX_MESSAGE_SAMPLE_COUNT)
      if (samples.length === 0) return []
      const isBacklog = host.deviceId !== deviceId || bootId !== clock.getBootId()
      const body = { bootId, host, wallOriginUs, samples }
      return { key: `clock-evidence/${deviceId}/${id}`, queueId: `${deviceId}/${isBacklog}`, deviceId, isBacklog, body }
    })
  }

  const scheduler = createJobScheduler({
    clock,
    logger,

    listJobs () {
      const state = store.getState()
      const ownSeries = sortNewestFirst(selectClockEvidence(state))
        .filter(({ member }) => member.deviceId === selectLocalDeviceId(state))
      return hub.listPeers().flatMap(({ deviceId }) => listPeerJobs(deviceId, ownSeries))
    },

    async runJob ({ deviceId, isBacklog, body }, signal) {
      if (isBacklog) await waitForDelay(clock, BACKLOG_INTERVAL_MS)
      await hub.sendCommand(deviceId, 'clock/evidence', body, { signal })
      for (const sample of body.samples) confirmedSamplesByDeviceId.get(deviceId).add(sample)
    }
  })

  disposer.add(
    scheduler.dispose,
    hub.onPeerConnected(scheduler.retryJobs),
    hub.onPeerLost(scheduler.requestUpdate),
    subscribeToSelector(store, selectClockEvidence, scheduler.requestUpdate)
  )
  scheduler.requestUpdate()
  return disposer.dispose
}

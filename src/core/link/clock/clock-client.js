// Feeds an estimator with pings to the host. Each new connection or transport, and each clock step, starts with a
// burst of 10 answered pings while files are paused. After that it pings at 2 Hz, and lets the file queue drain for
// some pings, because a standing queue in one direction would bias the offset.

import { createDisposer } from '#core/foundation/common/disposer.js'

import { INITIAL_SAMPLE_COUNT } from './clock-estimator.js'

const PING_INTERVAL_MS = 500
// The delay from a pong to the next ping of a burst. It makes a burst last longer than one radio stall, so that a stall
// cannot delay all its samples.
const BURST_INTERVAL_MS = 20
// The delay from a ping of a burst to the next one, if no pong arrives.
const BURST_RETRY_MS = 200
// The maximum number of pings in one burst. File transfers are paused during a burst, so this bounds the pause when the
// host sends no pongs or the estimate does not converge.
const MAX_BURST_PING_COUNT = 40
const MIN_DRAIN_INTERVAL_US = 1_900_000
// The minimum interval between two drains of the file queue, in round trips. A drain idles the connection for about two
// round trips, so draining costs about 2% of the throughput at most.
const DRAIN_INTERVAL_ROUND_TRIP_COUNT = 100

/** Returns the function that stops it. */
export function startClockClient ({ clock, hub, hostDeviceId, estimator, onSample }) {
  const disposer = createDisposer()
  let missingSampleCount = 0
  let burstPingCount = 0
  let nextDrainAtUs = -Infinity
  let lastSentUs = null
  let filePause = null
  let cancelTimer = null

  const needsSamples = () => missingSampleCount > 0 || !estimator.isSettled()
  const isBursting = () => needsSamples() && burstPingCount < MAX_BURST_PING_COUNT

  function resumeFiles () {
    filePause?.resume()
    filePause = null
  }

  function stopPinging () {
    cancelTimer?.()
    resumeFiles()
  }

  function schedulePing (delayMs) {
    cancelTimer?.()
    cancelTimer = clock.scheduleTimeout(runPing, delayMs)
  }

  function sendPing () {
    lastSentUs = clock.getMonotonicUs()
    const body = { localSentUs: lastSentUs, errorBoundUs: estimator.getErrorBoundUs(lastSentUs) }
    hub.sendMessage(hostDeviceId, 'clock/ping', body)
  }

  function sendDrainedPing () {
    const intervalUs = DRAIN_INTERVAL_ROUND_TRIP_COUNT * hub.getPeerStats(hostDeviceId).roundTripUs
    nextDrainAtUs = clock.getMonotonicUs() + Math.max(MIN_DRAIN_INTERVAL_US, intervalUs)
    const pause = filePause = hub.pauseFiles(hostDeviceId)
    pause.drained.then(() => { if (filePause === pause) sendPing() })
  }

  function runPing () {
    const isBurstPing = isBursting()
    if (isBurstPing) burstPingCount++
    schedulePing(isBurstPing ? BURST_RETRY_MS : PING_INTERVAL_MS)
    if (isBurstPing || clock.getMonotonicUs() >= nextDrainAtUs) return sendDrainedPing()
    sendPing()
    resumeFiles()
  }

  function startBurst () {
    missingSampleCount = INITIAL_SAMPLE_COUNT
    burstPingCount = 0
    if (hub.getPeer(hostDeviceId)) runPing()
  }

  function handlePong ({ peer, body, receivedAtUs }) {
    if (peer.deviceId !== hostDeviceId) return
    const sample = { ...body, hostDeviceId, localReceivedUs: receivedAtUs }
    estimator.addSample(sample)
    missingSampleCount--
    if (!needsSamples()) burstPingCount = 0
    if (body.localSentUs === lastSentUs) {
      if (isBursting()) schedulePing(BURST_INTERVAL_MS)
      else resumeFiles()
    }
    onSample(sample)
  }

  const filterHost = (listener) => ({ deviceId }) => { if (deviceId === hostDeviceId) listener() }

  disposer.add(
    stopPinging,
    hub.onMessage('clock/pong', handlePong),
    hub.onPeerConnected(filterHost(startBurst)),
    hub.onTransportChange(filterHost(startBurst)),
    hub.onPeerLost(filterHost(stopPinging))
  )
  startBurst()
  return disposer.dispose
}

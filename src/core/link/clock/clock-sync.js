// Converts between local time and the host's session time, on the host (the server) and on its members (clients).

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createEmitter } from '#core/foundation/common/emitter.js'

import { createClientTimeBase } from './client-time-base.js'
import { startClockClient } from './clock-client.js'
import { createClockEstimator } from './clock-estimator.js'

function createServerTimeBase (clock, convertToSessionUs) {
  return {
    convertToHostUs: convertToSessionUs,
    convertToLocalUs (hostUs) {
      const nowUs = clock.getMonotonicUs()
      return nowUs + hostUs - convertToSessionUs(nowUs)
    },
    getSkewPpm: () => 0,
    getErrorBoundUs: () => 0
  }
}

export function createClockSync ({ clock, hub }) {
  const disposer = createDisposer()
  const statusChange = createEmitter()
  const pong = createEmitter()
  const errorBoundsUsByDeviceId = new Map()
  let timeBase = createClockEstimator()
  let wasSynced = false

  function getStatus () {
    const errorBoundUs = timeBase.getErrorBoundUs(clock.getMonotonicUs())
    return { isSynced: errorBoundUs !== null, skewPpm: timeBase.getSkewPpm(), errorBoundUs }
  }

  function emitStatusChange () {
    const status = getStatus()
    if (status.isSynced === wasSynced) return
    wasSynced = status.isSynced
    statusChange.emit(status)
  }

  function replaceTimeBase (nextTimeBase) {
    disposer.dispose()
    errorBoundsUsByDeviceId.clear()
    timeBase = nextTimeBase
  }

  function handlePing ({ peer, body: { localSentUs, errorBoundUs }, receivedAtUs }) {
    errorBoundsUsByDeviceId.set(peer.deviceId, errorBoundUs)
    hub.sendMessage(peer.deviceId, 'clock/pong', {
      localSentUs,
      hostBootId: clock.getBootId(),
      sessionOriginUs: Math.round(receivedAtUs - timeBase.convertToHostUs(receivedAtUs)),
      hostReceivedUs: Math.round(receivedAtUs),
      hostSentUs: clock.getMonotonicUs()
    })
  }

  function handleSample (sample) {
    pong.emit(sample)
    emitStatusChange()
  }

  return {
    /** Session time must run at the rate of local time. */
    startServer ({ convertToSessionUs }) {
      replaceTimeBase(createServerTimeBase(clock, convertToSessionUs))
      disposer.add(hub.onMessage('clock/ping', handlePing))
      emitStatusChange()
    },

    /** Starts a new estimate, which then holds through outages and reconnections. */
    startClient ({ hostDeviceId }) {
      replaceTimeBase(createClientTimeBase(clock))
      disposer.add(startClockClient({ clock, hub, hostDeviceId, estimator: timeBase, onSample: handleSample }))
      emitStatusChange()
    },

    /** Conversions are the identity until the next start. */
    stop () {
      replaceTimeBase(createClockEstimator())
      emitStatusChange()
    },

    convertToHostUs: (localUs) => timeBase.convertToHostUs(localUs),
    convertToLocalUs: (hostUs) => timeBase.convertToLocalUs(hostUs),
    /** `skewPpm` is positive when the host's clock runs faster. `errorBoundUs` is null unless `isSynced`. */
    getStatus,
    /** Fires when `isSynced` changes. */
    onStatusChange: statusChange.subscribe,
    /** On a client: fires with the body of each pong, its `hostDeviceId` and its `localReceivedUs`. */
    onPong: pong.subscribe,
    /** On the server: the bound that a client last reported, or null while it is not in sync. */
    getClientErrorBoundUs: (deviceId) => errorBoundsUsByDeviceId.get(deviceId) ?? null,
    dispose: disposer.dispose
  }
}

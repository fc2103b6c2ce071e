// Keeps one adjustment in flight for each camera. Those that come meanwhile are merged, so a drag builds no backlog on
// a slow link, and its values cannot arrive out of order.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

/** Returns `enqueueAdjustment(deviceId, { changes, manualKeys })`, which settles as its `sendAdjustment` does. */
export function createAdjustmentQueue (sendAdjustment) {
  const queuesByDeviceId = new Map()
  const waitingByDeviceId = new Map()

  function createWaitingAdjustment (deviceId) {
    if (!queuesByDeviceId.has(deviceId)) queuesByDeviceId.set(deviceId, createSerialQueue())
    const body = { changes: {}, manualKeys: [] }
    const result = queuesByDeviceId.get(deviceId).enqueueTask(() => {
      waitingByDeviceId.delete(deviceId)
      return sendAdjustment(deviceId, body)
    })
    return { body, result }
  }

  return function enqueueAdjustment (deviceId, { changes, manualKeys = [] }) {
    if (!waitingByDeviceId.has(deviceId)) waitingByDeviceId.set(deviceId, createWaitingAdjustment(deviceId))
    const { body, result } = waitingByDeviceId.get(deviceId)
    // A waiting change of mode must not override the later request to go manual.
    for (const key of manualKeys) if (typeof body.changes[key] === 'string') delete body.changes[key]
    Object.assign(body.changes, changes)
    body.manualKeys = [...new Set([...body.manualKeys, ...manualKeys])]
    return result
  }
}

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { expose, releaseProxy } from 'comlink'

import { createSensorClient } from '#dev/stand-ins/camera/sensor-client.js'

/** Replaces the sensor's worker with a message channel. Returns the listeners that the sensor receives. */
function installSensorWorker (context) {
  const { port1, port2 } = new MessageChannel()
  const listeners = []
  expose({ updateState () {}, addOutput: (id, options, listener) => listeners.push(listener) }, port2)
  globalThis.Worker = function Worker () { return port1 }
  context.after(() => {
    for (const listener of listeners) listener[releaseProxy]()
    port1.close()
    delete globalThis.Worker
  })
  return listeners
}

test('outputs go on during a microphone interruption, and end when the camera stops', async (context) => {
  const listeners = installSensorWorker(context)
  const client = createSensorClient({
    phone: { number: 1, sceneClock: { getSkippedMs: () => 0 } },
    clock: { getMonotonicUs: () => 0, scheduleTimeout: () => () => {} }
  })
  const frames = []
  client.addOutput({ kind: 'preview' }, (frame) => { frames.push(frame) })
  await client.waitForSensor()

  const changesByFrame = {
    running: { isRunning: true },
    interrupted: { isMicrophoneInterrupted: true },
    stopped: { isRunning: false }
  }
  for (const [frame, changes] of Object.entries(changesByFrame)) {
    client.updateState(changes)
    await listeners[0](frame)
  }

  assert.deepEqual(frames, ['running', 'interrupted'])
})

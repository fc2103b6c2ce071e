// Proves the simulation's oracle: each test adds one defect to the app, and the oracle must name the guarantee that
// it breaks. The same shoots pass without a defect.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { scheduleInterval } from '#core/foundation/common/timers.js'
import { vaultSlice } from '#core/library/vault/vault-slice.js'

import { GUARANTEES } from './simulation/oracle/violation.js'
import { shrinkShoot } from './simulation/shrink-shoot.js'
import { simulateShoot } from './simulation/simulate-shoot.js'

const createSteps = (...steps) => [
  { type: 'enterRole', phone: 0, role: 'lead' },
  { type: 'joinHost', phone: 1, peer: 0, role: 'camera', delayMs: 500 },
  { type: 'startTake', phone: 0, delayMs: 2500 },
  ...steps
]

const SHOOTS = {
  switched: createSteps({ type: 'switchAngle', phone: 0, peer: 1, delayMs: 1000 }, { type: 'addMarker', phone: 0 }),
  long: createSteps({ type: 'addMarker', phone: 0, delayMs: 12_000 }),
  minute: createSteps({ type: 'checkMinutesLeft', phone: 0 }),
  lowSpace: createSteps({ type: 'setDiskFault', phone: 0, fault: 'low', delayMs: 5000 }),
  vault: createSteps({ type: 'setVault', phone: 1, isOn: true, delayMs: 1500 }),
  lostRecord: createSteps({ type: 'truncateRecord', phone: 1, recordType: 'recording', age: 0 }),
  missedStop: createSteps(
    { type: 'setInRange', phone: 1, isInRange: false },
    { type: 'stopTake', phone: 0, delayMs: 100 },
    { type: 'startTake', phone: 0, delayMs: 2500 }
  )
}

/** Replaces a method with `(original, ...args)`. */
function wrapMethod (object, name, wrapper) {
  const original = object[name]
  object[name] = (...args) => wrapper(original, ...args)
}

const changeTakeWrites = (part, name, getChanges) => ({ controllers: { takes } }) =>
  wrapMethod(takes.writers[part], name, (write, takeId, value) => write(takeId, { ...value, ...getChanges(value) }))

const MUTATIONS = [
  ['coverage', 'gives a recording only to its own take', 'missedStop', ({ controllers: { takes } }) =>
    wrapMethod(takes.writers.collection, 'putClip', (putClip, id, value) =>
      value.clip.sourceTakeId || putClip(id, value))],
  ['coverage', 'stores a switch to the wrong slot', 'switched',
    changeTakeWrites('journal', 'closeTake', ({ switches }) =>
      ({ switches: switches.map(({ atFrame }) => ({ atFrame, slot: 1 })) }))],
  ['alignment', 'dates a first frame 50 ms late', 'switched', ({ index, services: { camera } }) =>
    wrapMethod(camera, 'startRecording', (startRecording, options) =>
      startRecording(options).then((start) => ({ ...start, firstFrameUs: start.firstFrameUs + index * 50_000 })))],
  ['alignment', 'does not send its clock samples', 'switched', ({ runtime: { hub } }) =>
    wrapMethod(hub, 'sendCommand', async (sendCommand, ...args) =>
      args[1] === 'clock/evidence' || sendCommand(...args))],
  ['roles', 'closes its connections in a loop', 'long', ({ runtime: { hub }, services: { clock, camera } }) =>
    scheduleInterval(clock, () => {
      for (const { deviceId } of camera.isRecording() ? hub.listPeers() : []) hub.disconnectPeer(deviceId)
    }, 700)],
  ['priority', 'does not start a member\'s recording', 'long', ({ index, controllers: { recordings } }) =>
    wrapMethod(recordings, 'startTakeRecording', (startRecording, options) => index === 0 && startRecording(options))],
  ['priority', 'writes proxies into the last gigabyte', 'lowSpace', ({ runtime: { services } }) =>
    wrapMethod(services.mediaStore, 'freeBytes', async (getFreeBytes, volume) => await getFreeBytes(volume) + 9e9)],
  ['priority', 'measures its write rate 10% low', 'minute', ({ runtime: { services }, services: { camera } }) =>
    wrapMethod(services.mediaStore, 'getSizeBytes', async (getSizeBytes, path) =>
      path.startsWith('recordings/') && camera.isRecording() ? await getSizeBytes(path) * 0.9 : getSizeBytes(path))],
  ['progress', 'never finishes a remux', 'switched', ({ runtime: { services } }) =>
    wrapMethod(services.transcoder, 'remuxProxy', () => new Promise(() => {}))],
  ['integrity', 'shortens a finished take', 'switched',
    changeTakeWrites('journal', 'closeTake', ({ durationUs }) => ({ durationUs: durationUs - 500_000 }))],
  ['integrity', 'loses a marker', 'switched', changeTakeWrites('journal', 'closeTake', () => ({ markers: [] }))],
  ['integrity', 'recovers a file with the wrong duration', 'lostRecord', ({ controllers: { recordings } }) =>
    wrapMethod(recordings.library, 'updateRecording', (update, id, changes) =>
      update(id, { ...changes, ...changes.status === 'complete' && { durationMs: changes.durationMs + 200 } }))],
  ['vault', 'keeps a host\'s plaintext beside the encrypted copy', 'vault', ({ index, services: { mediaStore } }) =>
    wrapMethod(mediaStore, 'remove', async (remove, path) => (index === 0 && path.endsWith('.mp4')) || remove(path))],
  ['vault', 'turns the vault off by itself', 'vault', ({ runtime: { store }, services: { clock } }) =>
    clock.scheduleTimeout(() => store.dispatch(vaultSlice.actions.updateVault({
      settings: { ...store.getState().vault.settings, isEnabled: false }
    })), 4500)]
]

test('every guarantee has a mutation', () => {
  assert.deepEqual([...new Set(MUTATIONS.map(([guarantee]) => guarantee))], GUARANTEES)
})

test('the shoots pass without a mutation', async () => {
  for (const steps of Object.values(SHOOTS)) assert.ifError((await simulateShoot({ seed: 1, steps })).error)
})

for (const [guarantee, defect, shootName, mutateApp] of MUTATIONS) {
  test(`an app that ${defect} violates ${guarantee}`, async () => {
    const { error } = await simulateShoot({ seed: 1, steps: SHOOTS[shootName], mutateApp })
    assert.equal(error?.guarantee, guarantee, error?.stack)
  })
}

test('a failing shoot shrinks to the steps that its failure needs', async () => {
  const mutateApp = changeTakeWrites('journal', 'closeTake', () => ({ markers: [] }))
  const { steps, error } = await simulateShoot({ seed: 1, steps: SHOOTS.switched, mutateApp })
  const failure = await shrinkShoot({ seed: 1, steps, error, mutateApp })
  assert.deepEqual(failure.steps.map(({ type }) => type), ['enterRole', 'startTake', 'addMarker'])
})

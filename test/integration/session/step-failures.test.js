// Roll and Cut when a store subscriber or one of their own steps throws.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectAlerts } from '#core/shoot/session/session-problems.js'
import { selectCameras, selectIsRolling, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { listRecordings } from '#test/support/recording-rig.js'
import { createCheckedRig } from '#test/support/test-rig.js'

import { collectTake, listProblems, setUpShoot } from './session-fixtures.js'

const DEFECT = new TypeError('injected defect')

function throwDefect () {
  throw DEFECT
}

function assertDefectLogged (device) {
  const errors = device.services.logger.errors.splice(0).map(({ error }) => error)
  assert.deepEqual([...new Set(errors)], [DEFECT], device.name)
}

async function assertTakeIsRecorded ({ time, host, camera }) {
  const listRecordingFlags = () => [host, camera].map((device) => device.services.camera.isRecording())
  await host.controllers.session.startTake()
  await time.advanceClock(2500)
  assert.deepEqual(listRecordingFlags(), [true, true])

  const { clips } = await collectTake({ time, host })
  assert.deepEqual(listRecordingFlags(), [false, false])
  assert.deepEqual(clips.map(({ slot, durationMs }) => [slot, durationMs > 1500]), [[1, true], [2, true]])
}

const SUBSCRIBER_CASES = {
  selector: (store) => subscribeToSelector(store, (state) => selectIsRolling(state) && throwDefect(), () => {}),
  listener: (store) => subscribeToSelector(store, selectIsRolling, throwDefect),
  'plain subscriber': (store) => store.subscribe(throwDefect)
}

for (const [name, subscribeDefect] of Object.entries(SUBSCRIBER_CASES)) {
  test(`a ${name} that throws before the session's subscribers keeps no camera from recording`, async (context) => {
    const rig = createCheckedRig(context)
    const [host, camera] = [await rig.addDevice({ tier: 'pro' }), await rig.addDevice()]
    for (const device of rig.devices) subscribeDefect(device.runtime.store)
    host.controllers.membership.enterRole('lead')
    await rig.pairDevice(host, camera)
    await rig.time.advanceUntil(() => host.select(selectCameras).every(({ isSynced }) => isSynced))

    await assertTakeIsRecorded({ time: rig.time, host, camera })
    rig.devices.forEach(assertDefectLogged)
    assert.deepEqual(rig.devices.flatMap((device) => device.listShownNoticeCodes()), [])
  })
}

// Each names a method that one step of the Lead's Roll and Cut calls.
const STEP_CASES = {
  'refreshing the shared state': (host) => [host.services.camera, 'getOrientation'],
  'sending the event': (host) => [host.runtime.hub, 'listPeers']
}

for (const [name, getMethod] of Object.entries(STEP_CASES)) {
  test(`a failure in ${name} is reported, and the take is still recorded and stored`, async (context) => {
    const shoot = await setUpShoot(context)
    const { session } = shoot.host.controllers
    for (const actionName of ['startTake', 'stopTake']) {
      const runAction = session[actionName]
      context.mock.method(session, actionName, () => {
        const { mock } = context.mock.method(...getMethod(shoot.host), throwDefect)
        const result = runAction()
        mock.restore()
        return result
      })
    }

    await assertTakeIsRecorded(shoot)
    assertDefectLogged(shoot.host)
    assert.ok(shoot.host.listShownNoticeCodes().includes('app/unexpected'))
  })
}

test('a Lead whose recorder throws starts no take on any device, and the next Roll works', async (context) => {
  const shoot = await setUpShoot(context)
  const { rig, time, host } = shoot
  const { recordings } = host.controllers
  const { startTakeRecording } = recordings
  context.mock.method(recordings, 'startTakeRecording', (request) => {
    startTakeRecording(request)
    throwDefect()
  }, { times: 1 })

  await host.controllers.session.startTake()
  await time.advanceClock(3000)
  assert.deepEqual(host.listShownNoticeCodes(), ['session/recording-not-started'])
  assert.deepEqual(rig.devices.map((device) => device.select(selectSessionState)), ['idle', 'idle'])
  assert.deepEqual(rig.devices.flatMap(listRecordings), [])
  assert.deepEqual(host.select(selectAllTakes), [])
  assert.equal(host.select(selectActiveRecording), null)

  await assertTakeIsRecorded(shoot)
})

test('a Lead whose camera fails to start is never shown as recording, and has no clip in the take', async (context) => {
  const shoot = await setUpShoot(context)
  const { time, host } = shoot
  context.mock.method(host.services.camera, 'startRecording', async () => {
    throw new AppError('camera/recording-failed', 'the encoder did not start')
  })
  const states = new Set()
  subscribeToSelector(
    host.runtime.store, (state) => selectCameras(state)[0].recordingState, (state) => states.add(state)
  )

  await host.controllers.session.startTake()
  await time.advanceClock(3000)
  assert.deepEqual([...states], ['starting', 'interrupted'])
  assert.deepEqual(listProblems(host, selectAlerts), [['session/camera-interrupted', 1]])
  assert.deepEqual((await collectTake(shoot)).clips.map(({ slot }) => slot), [2])
})

test('a camera whose recorder throws shows the error, and its host shows it as unconfirmed', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  context.mock.method(camera.controllers.recordings, 'startTakeRecording', throwDefect)

  await host.controllers.session.startTake()
  await time.advanceClock(3000)
  assert.deepEqual(camera.listShownNoticeCodes(), ['session/recording-not-started'])
  assert.deepEqual(listProblems(host, selectAlerts), [['session/camera-unconfirmed', 2]])
})

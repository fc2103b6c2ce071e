// How the screens, the watch, the mixer and Auto handle a camera that does not record.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { WRITE_PROBE_INTERVAL_MS } from '#core/capture/recordings/write-probe.js'
import { selectMixerChannels } from '#core/realtime/mixer/mixer-selectors.js'
import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { selectCameraStates, selectIndicatorState, selectIsTallyOn } from '#core/shoot/session/camera-state.js'
import { selectCurrentTake, selectNextTakeNumber, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { disconnectCamera, setUpRollingShoot, setUpShoot } from '#test/integration/session/session-fixtures.js'
import { formatCameraStatus, getShortStateText } from '#views/components/role-screen/camera-status-text.js'
import { selectLostCameraNote } from '#views/components/role-screen/leave-warning.js'
import { selectSendingText } from '#views/components/role-screen/sending-text.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { findCameraState } from './camera-oracle.js'

const listTitles = (device) => device.listProblemTitles()
const countWarnings = ({ services }) => services.haptics.feedbackKinds.filter((kind) => kind === 'warning').length

function emitLevel ({ services }, dbfs) {
  for (const { listener } of services.camera.subscribers.AudioLevel) listener({ rmsDbfs: dbfs, peakDbfs: dbfs })
}

async function readWatchShoot ({ services }) {
  const { json } = await services.watch.sendMessage({ json: JSON.stringify({ type: 'watch/status', body: {} }) })
  const { state, cameraCount, expectedCameraCount } = JSON.parse(json).shoot
  return [state, cameraCount, expectedCameraCount]
}

const STOP_CASES = {
  'its storage is full': ({ services }) => services.mediaStore.setFreeBytes(0),
  'its battery is empty': ({ services }) => services.deviceStatus.setStatus({ batteryPct: 1 }),
  'a call or app has it': ({ services }) => services.camera.beginInterruption('inUse'),
  'it is too hot': ({ services }) => services.camera.beginInterruption('overheated'),
  'its picture froze': ({ services }) => { services.camera.state.encoderFault = 'stalled' },
  'someone told it to': ({ controllers }) => controllers.session.stopLocalRecording()
}

for (const [cause, injectFault] of Object.entries(STOP_CASES)) {
  test(`within 1 s every device shows that the on-air camera stopped: ${cause}`, async (context) => {
    const { time, host, camera, remote } = await setUpRollingShoot(context, { remotes: [{}] })
    host.controllers.session.switchAngle({ slot: 2 })
    await time.advanceUntil(() => camera.select(selectIsTallyOn))
    injectFault(camera)
    await time.advanceUntil(() => !camera.services.camera.isEncodingFrames())
    await time.advanceClock(1000)

    for (const device of [host, camera, remote]) {
      assert.equal(getShortStateText(findCameraState(device, camera)), 'not rec')
      assert.deepEqual(listTitles(device), [`Camera 2 stopped: ${cause}`])
      assert.equal(countWarnings(device), 1)
    }
    assert.deepEqual([camera.select(selectIsTallyOn), camera.select(selectIndicatorState)], [false, 'stopped'])
    assert.equal(host.select(selectIndicatorState), 'recording')
    assert.equal(host.select(selectMixerChannels)[1].cameraState, 'stopped')
    assert.deepEqual(await readWatchShoot(host), ['recording', 1, 2])
  })
}

test('a Deck and its watch stop showing REC when no camera records', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context, { hostRole: 'deck' })
  camera.services.camera.beginInterruption()
  await time.advanceClock(10)
  assert.deepEqual([host.select(selectIndicatorState), await readWatchShoot(host)], ['stopped', ['stopped', 0, 1]])
  assert.equal(host.select(selectMixerChannels)[0].hasAudio, false)
})

test('a camera whose every clip fails never flashes REC', async (context) => {
  const { time, camera } = await setUpRollingShoot(context)
  camera.services.mediaStore.setWriteFailing(true)
  await time.advanceClock(1000)
  for (let stepIndex = 0; stepIndex < 100; stepIndex++) {
    assert.equal(camera.select(selectIndicatorState), 'stopped')
    await time.advanceClock(50)
  }
})

test('dropped frames are a problem until 5 s have passed without one', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context)
  camera.services.camera.dropFrames(12)
  await time.advanceClock(500)
  assert.deepEqual([host, camera].flatMap(listTitles), Array(2).fill('Camera 2 dropped 12 frames'))
  await time.advanceClock(5500)
  assert.deepEqual([host, camera].flatMap(listTitles), [])
})

test('a take does not open on a camera that cannot record', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  host.controllers.session.switchAngle({ slot: 2 })
  camera.services.camera.beginInterruption()
  await time.advanceClock(10)
  assert.equal(host.controllers.session.switchAngle({ slot: 2 }), false)
  assert.doesNotMatch(getCodeText(camera.select(selectProblems)[0]).message, /starts again/)
  await host.controllers.session.startTake()
  assert.equal(host.select(selectCurrentTake).initialSlot, 1)
})

test('without its host a camera clears its tally, and a Remote its REC, before the link times out', async (context) => {
  const { time, host, camera, remote } = await setUpRollingShoot(context, { remotes: [{}] })
  host.controllers.session.switchAngle({ slot: 2 })
  await time.advanceUntil(() => camera.select(selectIsTallyOn))
  host.services.link.setInRange(false)
  await time.advanceClock(2500)
  assert.deepEqual([camera.select(selectIsTallyOn), camera.select(selectIndicatorState)], [false, 'recording'])
  assert.deepEqual([remote.select(selectIndicatorState), listTitles(remote)], ['unknown', ['No contact with the Lead']])
})

test('a meter empties when its levels stop', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  const peaks = []
  host.controllers.audioLevels.subscribeSlotLevel(2, (level) => peaks.push(level?.peakDbfs ?? null))
  for (const dbfs of [-20, -20]) emitLevel(camera, dbfs)
  await time.advanceClock(1000)
  assert.deepEqual(peaks, [-20, null])
})

test('Auto leaves a speaker whose camera stops, and returns only when it records again', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context)
  host.controllers.autoSwitch.setEnabled(true)

  async function playSpeech () {
    for (let stepIndex = 0; stepIndex < 200; stepIndex++) {
      emitLevel(host, -60)
      emitLevel(camera, stepIndex < 60 ? -60 : -20)
      await time.advanceClock(50)
    }
    return host.select(selectOnAirSlot)
  }

  assert.equal(await playSpeech(), 2)
  await camera.controllers.session.stopLocalRecording()
  assert.equal(await playSpeech(), 1)
  await camera.controllers.session.startTake()
  assert.equal(await playSpeech(), 2)
})

test('problems are ranked: on air, then stopped, then an almost empty battery, then heat', async (context) => {
  const { time, host, cameras } = await setUpRollingShoot(context, { cameras: [{}, {}, {}] })
  host.controllers.session.switchAngle({ slot: 4 })
  cameras[0].services.deviceStatus.setStatus({ thermalState: 'serious' })
  cameras[1].services.deviceStatus.setStatus({ batteryPct: 4 })
  host.services.camera.beginInterruption('inUse')
  cameras[2].services.camera.beginInterruption('background')
  await time.advanceClock(1000)
  assert.deepEqual(listTitles(host), [
    'Camera 4 stopped: the app is hidden', 'Camera 1 stopped: a call or app has it',
    'Camera 3 has 4% battery', 'Camera 2 is hot'
  ])
  assert.deepEqual(listTitles(cameras[0]), ['Camera 2 is hot'])
})

test('between takes, a camera in another orientation or colour is named', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  camera.services.camera.state.orientation = 'portrait'
  const { settings } = camera.getState().camera
  camera.services.camera.configure = async () => ({ ...settings, colour: 'HLG' })
  await camera.controllers.camera.updateSettings({ colour: 'HLG' })
  await time.advanceClock(1000)
  assert.deepEqual(
    listTitles(host), ['Camera 2 is in portrait, unlike camera 1', 'Camera 2 records HLG, unlike camera 1']
  )
})

test('the Deck and a Remote describe a camera in the same words', async (context) => {
  const { time, host, camera, remote } = await setUpShoot(context, { hostRole: 'deck', remotes: [{}] })
  const listTexts = () =>
    [host, remote].map((device) => formatCameraStatus(device.select(selectCameraStates)[0]).replaceAll('\u00a0', ' '))
  await time.advanceClock(100)
  for (const text of listTexts()) assert.match(text, /^Ready · 80% battery · \d+ h( \d+ min)? space$/)

  camera.killApp()
  await host.restartApp()
  host.controllers.membership.resumeLastShoot()
  await time.advanceClock(10_000)
  assert.deepEqual(listTexts(), ['Waiting', 'Waiting'])
})

test('a camera that is out of range does not claim to be sending its copy', async (context) => {
  const shoot = await setUpRollingShoot(context)
  await disconnectCamera(shoot, shoot.camera)
  await shoot.camera.controllers.session.stopTake()
  await shoot.time.advanceClock(1000)
  assert.equal(shoot.camera.select(selectSendingText), 'Copy waiting · move closer')
})

test('a camera names what its copy waits for', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  const setThermalState = (thermalState) => camera.services.deviceStatus.setStatus({ thermalState })
  setThermalState('critical')
  for (const [action, expectedText] of [
    ['startTake', null], ['stopTake', 'Copy waiting · let the phone cool'], ['startTake', 'Copy waiting for Cut']
  ]) {
    await host.controllers.session[action]()
    await time.advanceClock(3000)
    assert.equal(camera.select(selectSendingText), expectedText)
  }
})

test('a failing disk is named before Roll, which opens on another camera but still tries it', async (context) => {
  const { time, host } = await setUpShoot(context)
  host.services.mediaStore.setWriteFailing(true)
  await time.advanceClock(WRITE_PROBE_INTERVAL_MS + 2500)
  assert.deepEqual(listTitles(host), ['Camera 1 not ready: it cannot save video'])

  host.services.mediaStore.setWriteFailing(false)
  await host.controllers.session.startTake()
  await time.advanceClock(1000)
  assert.deepEqual([host.select(selectOnAirSlot), findCameraState(host, host).state], [2, 'recording'])
  assert.deepEqual(listTitles(host), [])
})

test('a camera that Last shoot expects is waiting, and is lost only once it has connected', async (context) => {
  const shoot = await setUpShoot(context)
  const { time, host, camera } = shoot
  const readStateText = () => getShortStateText(host.select(selectCameraStates)[1])
  for (const { controllers } of [camera, host]) controllers.membership.leaveRole()
  host.controllers.membership.resumeLastShoot()
  await time.advanceClock(1000)
  assert.equal(readStateText(), 'waiting')

  camera.controllers.membership.resumeLastShoot()
  await time.advanceUntil(() => readStateText() === 'ready')
  await disconnectCamera(shoot, camera)
  assert.equal(readStateText(), 'lost')
})

test('a member has no take number before its host has sent one', async (context) => {
  const { time, remote } = await setUpShoot(context, { remotes: [{}] })
  remote.controllers.membership.leaveRole()
  remote.controllers.membership.resumeLastShoot()
  assert.equal(remote.select(selectNextTakeNumber), null)
  await time.advanceUntil(() => remote.select(selectNextTakeNumber) === 1)
})

test('a host that is about to leave a take names the cameras that its Cut cannot reach', async (context) => {
  const shoot = await setUpRollingShoot(context, { cameras: [{}, {}] })
  assert.equal(shoot.host.select(selectLostCameraNote), null)
  await disconnectCamera(shoot, shoot.cameras[1])
  assert.equal(shoot.host.select(selectLostCameraNote), 'Camera 3 cannot be reached: stop it on its own screen.')
})

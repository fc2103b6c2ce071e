import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { selectMarkers, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { createWatchModel } from '#dev/stand-ins/watch/watch-model.js'
import { disconnectCamera, setUpRollingShoot, setUpShoot } from '#test/integration/session/session-fixtures.js'

/** The watch's clock is unrelated to its phone's. */
async function connectWatch ({ time }, phone) {
  const clock = time.createClock({ offsetUs: 987_654_321_000, skewPpm: -40 })
  const conditions = { isInRange: true, uplinkDelayMs: 40 }

  async function sendMessage (message) {
    if (!conditions.isInRange) throw new Error('isInRange is false')
    await waitForDelay(clock, conditions.uplinkDelayMs)
    const reply = await phone.services.watch.sendMessage(message)
    await waitForDelay(clock, 40)
    return reply
  }

  const model = createWatchModel({ clock, createId: randomUUID, sendMessage })
  model.startPolling()
  await time.advanceClock(200)
  return {
    conditions,
    getScreen: model.getScreen,
    pressButton (action, advanceMs = 600) {
      model.sendCommand(action)
      return time.advanceClock(advanceMs)
    }
  }
}

const sendJson = async (phone, json) => JSON.parse((await phone.services.watch.sendMessage({ json })).json)
const sendRequest = (phone, type, body) => sendJson(phone, JSON.stringify({ type, body }))

const PHONES = [
  { name: 'a Lead', key: 'host', cameraCount: 2, options: {} },
  { name: 'a Deck', key: 'host', cameraCount: 1, options: { hostRole: 'deck' } },
  { name: 'a camera', key: 'camera', cameraCount: 2, options: {} },
  { name: 'a Remote', key: 'remote', cameraCount: 2, options: { remotes: [{}] } },
  { name: 'a solo camera', key: 'host', cameraCount: 1, options: { hostRole: 'camera', cameras: [] } }
]

for (const { name, key, cameraCount, options } of PHONES) {
  test(`the watch of ${name} rolls, shows the time, dates a marker at the press, and stops`, async (context) => {
    const shoot = await setUpShoot(context, options)
    const watch = await connectWatch(shoot, shoot[key])
    await watch.pressButton('start', 3700)
    const { camerasText, ...screen } = watch.getScreen()
    const header = { state: 'recording', stateText: '■ REC', isCameraMissing: false, countdownSeconds: null }
    assert.deepEqual(screen, { ...header, availability: 'ready', cameraCount, elapsedSeconds: 3, feedback: null })
    assert.match(camerasText, new RegExp(`^${cameraCount} camera`))

    const expectedAtMs = shoot.host.controllers.session.getElapsedUs() / 1000
    watch.conditions.uplinkDelayMs = 1500
    await watch.pressButton('marker', 2000)
    const [{ atMs, source }] = shoot.host.select(selectMarkers)
    assert.ok(Math.abs(atMs - expectedAtMs) < 10, `atMs ${atMs} is not ${expectedAtMs}`)
    assert.deepEqual([source, watch.getScreen().feedback], ['watch', 'marked'])

    await watch.pressButton('stop', 2000)
    assert.deepEqual([shoot.host.select(selectSessionState), watch.getScreen().elapsedSeconds], ['stopped', null])
  })
}

test('a command that reaches the phone after its deadline never fires', async (context) => {
  for (const uplinkDelayMs of [2100, 30_000]) {
    const shoot = await setUpRollingShoot(context)
    const watch = await connectWatch(shoot, shoot.host)
    watch.conditions.uplinkDelayMs = uplinkDelayMs
    await watch.pressButton('stop', 3100)
    assert.equal(watch.getScreen().feedback, 'unconfirmed')
    await shoot.time.advanceClock(uplinkDelayMs)
    assert.equal(shoot.host.select(selectSessionState), 'rolling')
  }
})

test('the deadline runs from the press, also through a Remote', async (context) => {
  const shoot = await setUpShoot(context, { remotes: [{}] })
  const watch = await connectWatch(shoot, shoot.remote)
  watch.conditions.uplinkDelayMs = 1200
  shoot.rig.network.setConditions({ delayMs: ({ source }) => source === shoot.remote.services.link ? 1200 : 2 })
  await watch.pressButton('start', 4000)
  assert.deepEqual([shoot.host.select(selectSessionState), watch.getScreen().feedback], ['idle', 'unconfirmed'])
})

test('a double tap on Roll does not stop the take', async (context) => {
  const shoot = await setUpShoot(context)
  const watch = await connectWatch(shoot, shoot.host)
  await watch.pressButton('start', 200)
  await watch.pressButton('stop')
  assert.equal(shoot.host.select(selectSessionState), 'rolling')
})

test('a refused Roll shows on the watch, and its reason on the phone', async (context) => {
  const shoot = await setUpShoot(context, { hostRole: 'deck', cameras: [] })
  const watch = await connectWatch(shoot, shoot.host)
  await watch.pressButton('start')
  assert.deepEqual([watch.getScreen().feedback, shoot.host.listShownNoticeCodes()], ['refused', ['session/no-cameras']])
})

test('the watch shows a lost camera, a lost host, an unreachable phone and a phone with no role', async (context) => {
  const shoot = await setUpShoot(context)
  const { time, host, camera } = shoot
  const hostWatch = await connectWatch(shoot, host)
  const cameraWatch = await connectWatch(shoot, camera)
  async function assertAvailability (watch, expected) {
    await time.advanceClock(4200)
    assert.equal(watch.getScreen().availability, expected)
  }

  await disconnectCamera(shoot, camera)
  await assertAvailability(cameraWatch, 'hostLost')
  assert.equal(hostWatch.getScreen().cameraCount, 1)
  hostWatch.conditions.isInRange = false
  await assertAvailability(hostWatch, 'unreachable')
  hostWatch.conditions.isInRange = true
  await assertAvailability(hostWatch, 'ready')
  host.controllers.session.leaveShoot()
  await assertAvailability(hostWatch, 'noShoot')
  host.killApp()
  await assertAvailability(hostWatch, 'unreachable')
})

test('an invalid, stale or repeated request changes nothing', async (context) => {
  const { host } = await setUpRollingShoot(context)
  const { shoot: { sessionId, sessionUs, takeId } } = await sendRequest(host, 'watch/status', {})
  const body = { sessionId, takeId, deadlineUs: sessionUs + 2e6 }

  for (const json of [undefined, 7, '{', 'null', ' '.repeat(2000) + JSON.stringify({ type: 'session/stop', body })]) {
    assert.equal((await sendJson(host, json)).errorCode, 'watch/invalid-request')
  }
  for (const [type, invalidBody] of [
    ['session/release', { takeId }], ['session/stop', { sessionId, takeId }], ['session/marker', body]
  ]) {
    assert.equal((await sendRequest(host, type, invalidBody)).errorCode, 'watch/invalid-request')
  }
  for (const changes of [{ sessionId: randomUUID() }, { takeId: randomUUID() }, { deadlineUs: sessionUs + 60e6 }]) {
    const { errorCode } = await sendRequest(host, 'session/stop', { ...body, ...changes })
    assert.equal(errorCode, 'session/command-expired')
  }
  assert.equal(host.select(selectSessionState), 'rolling')

  const markerBody = { ...body, markerId: randomUUID(), atUs: sessionUs, source: 'watch' }
  await sendRequest(host, 'session/marker', markerBody)
  await sendRequest(host, 'session/marker', markerBody)
  assert.equal(host.select(selectMarkers).length, 1)
})

for (const key of ['host', 'remote']) {
  test(`the watch of the ${key} shows the countdown and cancels it`, async (context) => {
    const shoot = await setUpShoot(context, { remotes: [{}] })
    await shoot.host.controllers.switcherSettings.updateSettings({ countdownMs: 5000 })
    const watch = await connectWatch(shoot, shoot[key])
    const readScreen = ({ stateText, countdownSeconds } = watch.getScreen()) => [stateText, countdownSeconds]

    await watch.pressButton('start', 1600)
    assert.deepEqual(readScreen(), ['Rolling in', 4])
    await watch.pressButton('cancel-countdown', 6000)
    assert.deepEqual(readScreen(), ['Ready', null])
    await watch.pressButton('start', 7000)
    assert.deepEqual(readScreen(), ['■ REC', null])
  })
}

test('the watch says connecting, and never host lost, from joining a host until the first sync', async (context) => {
  const { time, host, remote } = await setUpShoot(context, { remotes: [{}] })
  remote.controllers.membership.leaveHost()
  await time.advanceClock(1000)
  remote.controllers.membership.joinHost(host.id)
  const availabilities = new Set()
  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += 20) {
    availabilities.add((await sendRequest(remote, 'watch/status', {})).availability)
    await time.advanceClock(20)
  }
  assert.deepEqual([...availabilities], ['connecting', 'ready'])
})

test('the watch of a member is not in a shoot once the host has ended it', async (context) => {
  const { time, host, camera, remote } = await setUpShoot(context, { remotes: [{}] })
  host.controllers.session.leaveShoot()
  await time.advanceClock(5000)
  for (const phone of [camera, remote]) {
    assert.equal((await sendRequest(phone, 'watch/status', {})).availability, 'noShoot')
  }
})

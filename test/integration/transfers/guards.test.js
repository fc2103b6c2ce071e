import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import {
  createRecordingRig, listFiles, listRecordings, listTakeVideoPaths, listTranscodes
} from '#test/support/recording-rig.js'

const AFTER_STOP_SHOOT = { cameras: [{ cameraOptions: { supportsLiveProxy: false } }] }

test('a Lead takes no proxy bytes while its own recording needs the space', async (context) => {
  const { host, ...rig } = await createRecordingRig(context, { hostRole: 'lead' })
  host.services.mediaStore.setFreeBytes(3e9)
  await rig.time.advanceClock(2000)
  await rig.startTake(5000)
  assert.deepEqual(await listTakeVideoPaths(host), [])

  await rig.stopTake()
  assert.equal((await rig.waitUntilReady()).clips.length, 2)
})

test('a host that is low on space pauses with a message, and resumes when space is freed', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context, AFTER_STOP_SHOOT)
  host.services.mediaStore.setFreeBytes(300e6)
  await rig.recordTake(3000)
  await time.advanceClock(5000)
  assert.deepEqual([rig.getTransfer().problem.code, rig.getTransfer().fraction], ['transfers/host-storage-low', 0])
  assert.equal((await listFiles(camera, 'proxies')).length, 1)

  host.services.mediaStore.setFreeBytes(5e9)
  await rig.waitUntilReady()
})

test('a camera keeps its proxy until the host has stored the take', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context, AFTER_STOP_SHOOT)
  await rig.recordTake(3000)
  host.services.keyValueStore.setWriteError(new AppError('storage/write-failed', 'scripted failure'))
  await time.advanceClock(8000)
  assert.equal((await listFiles(camera, 'proxies')).length, 1)
  assert.deepEqual(host.listShownNoticeCodes(), ['storage/write-failed'])

  host.services.keyValueStore.setWriteError(null)
  await time.advanceUntil(() => !listRecordings(camera)[0].isProxyNeeded)
  await host.restartApp()
  assert.equal(rig.getTake().status, 'ready')
})

test('a confirmation that a restart lost is repeated when the camera returns', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  await rig.recordTake(3000)
  await time.advanceUntil(() => rig.getTake().status === 'ready')
  for (const device of [camera, host]) await device.restartApp()
  assert.equal((await listFiles(camera, 'proxies')).length, 1)

  for (const device of [camera, host]) device.controllers.membership.resumeLastShoot()
  await time.advanceClock(10_000)
  assert.deepEqual(await listFiles(camera, 'proxies'), [])
})

test('a host that is killed during a remux finishes it without the camera, and holds one copy', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  await rig.recordTake(3000)
  await time.advanceUntil(() => host.services.transcoder.calls.length > 0)
  camera.killApp()

  await host.restartApp()

  const [{ proxyPath }] = (await rig.waitUntilReady()).clips
  const paths = (await listFiles(host, 'takes')).map(({ path }) => path)
  assert.deepEqual(paths.filter((path) => path.endsWith('.mp4')), [proxyPath])
})

const TRANSCODE_FAULTS = {
  storageFull: ({ mediaStore }, isActive) => mediaStore.setFreeBytes(isActive ? 201e6 : 5e9),
  overheated: ({ deviceStatus }, isActive) => deviceStatus.setStatus({ thermalState: isActive ? 'critical' : 'fair' }),
  failed: ({ transcoder }, isActive) =>
    transcoder.setError('createProxy', isActive ? new AppError('transcoder/interrupted', 'scripted failure') : null)
}

for (const [reason, setFault] of Object.entries(TRANSCODE_FAULTS)) {
  test(`the host shows the delay reason ${reason}, and gets the proxy once it clears`, async (context) => {
    const { camera, time, ...rig } = await createRecordingRig(context, AFTER_STOP_SHOOT)
    await rig.startTake(3000)
    setFault(camera.services, true)
    await rig.stopTake()
    await time.advanceClock(6000)
    assert.deepEqual(rig.getTransfer().problem, { code: 'transfers/proxy-delayed', params: { slot: 1, reason } })

    setFault(camera.services, false)
    await rig.waitUntilReady()
  })
}

test('a proxy that cannot be remuxed is made again once, and then reported', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  host.services.transcoder.setError('remuxProxy', new AppError('transcoder/damaged-source', 'scripted failure'))
  await rig.recordTake(3000)
  await time.advanceClock(15_000)
  assert.deepEqual([listTranscodes(camera).length, rig.getTransfer().problem.code], [1, 'transfers/failed'])

  host.services.transcoder.setError('remuxProxy', null)
  await rig.waitUntilReady()
})

test('another paired host can neither list, release nor fetch a proxy', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context, AFTER_STOP_SHOOT)
  await rig.recordTake(3000)
  await time.advanceClock(100)
  host.killApp()
  camera.controllers.membership.leaveHost()
  const otherHost = await rig.addDevice()
  otherHost.controllers.membership.enterRole('deck')
  await rig.pairDevice(otherHost, camera)
  await time.advanceClock(3000)

  const { hub } = otherHost.runtime
  const [{ id, proxy }] = listRecordings(camera)
  const answers = []
  for (const type of ['file/chunk', 'file/error']) hub.onMessage(type, ({ body }) => answers.push(body.code))
  hub.sendMessage(camera.id, 'file/request', { fileId: proxy.id, requestId: 1, offset: 0, limitOffset: 1e6 })
  const request = { cursor: null, releasedClipIds: [], rejectedProxyIds: [], resendTakeIds: [] }
  const listClips = (body) => time.advanceUntilSettled(hub.sendCommand(camera.id, 'transfer/list-clips', body))

  assert.deepEqual((await listClips(request)).clips, [])
  await listClips({ ...request, releasedClipIds: [id], rejectedProxyIds: [proxy.id] })
  assert.deepEqual(answers, ['file/unavailable'])
  assert.equal((await listFiles(camera, 'proxies')).length, 1)
})

test('no path holds an id or a name that came from a peer', async (context) => {
  const { host, camera, ...rig } = await createRecordingRig(context, {
    host: { name: 'HostName' }, cameras: [{ name: '../CameraName' }]
  })
  await rig.startTake(3000)
  const { id: takeId, clips: [clip] } = rig.getTake()
  const joinPaths = async (device, directory) => (await listFiles(device, directory)).map(({ path }) => path).join()
  const hostPaths = await joinPaths(host, 'takes')
  const cameraPaths = await joinPaths(camera, 'recordings') + await joinPaths(camera, 'proxies')

  assert.match(hostPaths, /\.part\.mp4/)
  for (const text of [clip.id, clip.proxyId, camera.id, 'CameraName']) assert.ok(!hostPaths.includes(text), text)
  for (const text of [takeId, host.id, 'HostName']) assert.ok(!cameraPaths.includes(text), text)
})

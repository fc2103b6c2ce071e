// A notice ends after a timeout, at the next attempt or when its cause ends, and reports only what happened.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectPhotoMegapixels } from '#core/capture/photos/photos-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { NOTICE_DURATION_MS } from '#core/realtime/problems/notice-expiry-controller.js'
import { selectStatusItems } from '#core/realtime/problems/problem-selectors.js'
import { setUpRollingShoot, setUpShoot } from '#test/integration/session/session-fixtures.js'
import { setUpVoiceShoot } from '#test/integration/voice/voice-fixtures.js'
import { createCheckedRig } from '#test/support/test-rig.js'
import { getCodeText } from '#views/texts/code-texts.js'

const listTexts = (device) => device.select(selectStatusItems).map((item) => getCodeText(item))
const listTitles = (device) => listTexts(device).map(({ title }) => title)

async function setUpSoloCamera (context) {
  const { time, addDevice } = createCheckedRig(context)
  const device = await addDevice()
  device.controllers.membership.enterRole('camera')
  await time.advanceClock(100)
  return { time, device, ...device.controllers }
}

test('a notice expires, and a repeat restarts its timeout', async (context) => {
  const { time, device, notices } = await setUpSoloCamera(context)
  for (let repeatIndex = 0; repeatIndex < 2; repeatIndex++) {
    notices.showNotice('voice/expired')
    await time.advanceClock(NOTICE_DURATION_MS - 1)
    assert.deepEqual(device.listNoticeCodes(), ['voice/expired'])
  }
  await time.advanceClock(2)
  assert.deepEqual(device.listNoticeCodes(), [])
})

test('a refusal for storage or a drive ends with its cause', async (context) => {
  const { time, device, session, camera } = await setUpSoloCamera(context)
  device.services.mediaStore.setFreeBytes(150e6)
  await time.advanceClock(2000)
  await session.startTake()
  await camera.updateSettings({ destination: 'ssd' })
  assert.deepEqual(device.listNoticeCodes(), ['recordings/storage-full', 'storage/drive-missing'])

  device.services.mediaStore.setFreeBytes(64e9)
  device.services.mediaStore.setDriveMounted(true)
  await time.advanceClock(2000)
  assert.deepEqual(listTitles(device), [])
})

test('a failed vault check ends at the next attempt', async (context) => {
  const { device, vault } = await setUpSoloCamera(context)
  for (const [answer, expectedCodes] of [['fail', ['biometrics/failed']], ['succeed', []]]) {
    device.services.biometrics.state.answer = answer
    await vault.setEnabled(true)
    assert.deepEqual(device.listNoticeCodes(), expectedCodes)
  }
})

test('an unanswered Roll ends when the take rolls', async (context) => {
  const { time, host, remote } = await setUpShoot(context, { remotes: [{}] })
  remote.services.link.setInRange(false)
  remote.controllers.session.startTake()
  await time.advanceUntil(() => remote.listNoticeCodes().includes('session/not-confirmed'))
  remote.services.link.setInRange(true)
  await host.controllers.session.startTake()
  await time.advanceClock(2000)
  assert.deepEqual(listTitles(remote), [])
})

test('a record that cannot be saved is shown for as long as it is retried', async (context) => {
  const { time, device, photos } = await setUpSoloCamera(context)
  device.services.keyValueStore.setWriteError(new AppError('storage/write-failed', 'scripted'))
  await photos.capturePhoto()
  await time.advanceClock(3 * NOTICE_DURATION_MS)
  assert.deepEqual(listTitles(device), ['Could not save'])
  device.services.keyValueStore.setWriteError(null)
  await time.advanceClock(5000)
  assert.deepEqual(listTitles(device), [])
})

test('a failed journal write is shown until it succeeds, also after another save has succeeded', async (context) => {
  const { time, host } = await setUpRollingShoot(context, { hostRole: 'deck' })
  const otherController = new AbortController()
  host.services.mediaStore.setWriteFailing(true)
  host.controllers.session.addMarker()
  await time.advanceClock(100)
  host.controllers.notices.holdError(new AppError('storage/write-failed', 'scripted'), otherController.signal)
  otherController.abort()
  await time.advanceClock(3 * NOTICE_DURATION_MS)
  assert.deepEqual(listTitles(host), ['Could not save'])
  host.services.mediaStore.setWriteFailing(false)
  await time.advanceClock(1500)
  assert.deepEqual(listTitles(host), [])
})

test('"left the shoot" lasts until the camera is back, and a notice never hides an outage', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context)
  await camera.controllers.session.leaveShoot()
  await time.advanceClock(2 * NOTICE_DURATION_MS)
  host.services.camera.beginInterruption()
  await host.controllers.session.setTakeFps(25)
  await time.advanceClock(10)
  assert.deepEqual(listTitles(host),
    ['Camera 1 stopped: a call or app has it', 'The frame rate is locked', 'Camera 2 left the shoot'])

  host.services.camera.endInterruption()
  camera.controllers.membership.resumeLastShoot()
  await time.advanceClock(3000)
  assert.deepEqual(listTitles(host), ['The frame rate is locked'])
})

for (const [reason, expectedTitle] of [
  ['inUse', 'The take ended with only 0:04 recorded'], ['background', 'Take 1 was never cut']
]) {
  test(`a free take that is interrupted (${reason}) until its limit is not reported as 3:00 saved`, async (context) => {
    const { time, device, session } = await setUpSoloCamera(context)
    await session.startTake()
    await time.advanceClock(4600)
    device.services.system.setForeground(reason !== 'background')
    device.services.camera.beginInterruption(reason)
    await time.advanceClock(reason === 'background' ? 300_000 : 185_000)
    device.services.system.setForeground(true)
    device.services.camera.endInterruption()
    await time.advanceClock(NOTICE_DURATION_MS + 1000)
    assert.deepEqual(listTitles(device), [expectedTitle])
    await session.startTake()
    assert.deepEqual(listTitles(device), [])
  })
}

test('after Pro is bought during a take, its end does not advertise Pro', async (context) => {
  const { time, device, session } = await setUpSoloCamera(context)
  await session.startTake()
  device.services.billing.setTier('pro')
  await time.advanceClock(181_000)
  const { message, action } = listTexts(device).find(({ title }) => title === 'The take stopped at 3:00')
  assert.deepEqual([message, action], [
    'It is saved. It began before you had Pro. From now on takes have no limit.', undefined
  ])
})

test('a vault photo is confirmed, and a photo during a take has the size of a frame', async (context) => {
  const { time, device, vault, photos, camera, session } = await setUpSoloCamera(context)
  await vault.setEnabled(true)
  await photos.capturePhoto()
  assert.deepEqual([listTitles(device), device.select(selectPhotoMegapixels)], [['Photo saved in the vault'], 12])
  await camera.updateSettings({ resolution: '4K' })
  await session.startTake()
  await time.advanceClock(1000)
  assert.equal(device.select(selectPhotoMegapixels), 1.6)
})

test('"cheese" shows the speaker how many cameras took the photo', async (context) => {
  const { cameras, remote, speakPhrase } =
    await setUpVoiceShoot(context, {
      hostRole: 'deck', cameras: [{}, {}], remotes: [{}], delaysMs: [null, null, null, 150]
    })
  const expectedTitles = ['Photo taken on 2 cameras', 'Photo taken on only 1 camera', 'No photo was taken']
  for (const [index, expectedTitle] of expectedTitles.entries()) {
    await speakPhrase('cheese', 3000)
    assert.equal(listTitles(remote)[0], expectedTitle)
    assert.equal(listTitles(remote).filter((title) => title.endsWith('could not take the photo')).length, index)
    cameras[index]?.services.camera.beginInterruption()
  }
})

test('“ended the shoot” ends when the shoot is opened again, and when the Remote leaves it', async (context) => {
  for (const endCause of [({ host }) => host.resumeLastShoot(), ({ remote }) => remote.leaveHost()]) {
    const { time, host, remote } = await setUpShoot(context, { remotes: [{}] })
    host.controllers.session.leaveShoot()
    await time.advanceClock(2000)
    await remote.controllers.session.startTake()
    assert.deepEqual(remote.listNoticeCodes(), ['membership/shoot-ended'])

    endCause({ host: host.controllers.membership, remote: remote.controllers.membership })
    await time.advanceClock(NOTICE_DURATION_MS / 2)
    assert.deepEqual(listTitles(remote), [])
  }
})

test('a photo that is saved during a take is called a photo', async (context) => {
  const { time, host } = await setUpRollingShoot(context)
  await host.controllers.photos.capturePhoto()
  await time.advanceClock(1000)
  assert.deepEqual(listTitles(host), ['Photo saved to your photo library'])
})

const LEAD_FAULTS = {
  'its storage is full': ({ mediaStore }) => mediaStore.setFreeBytes(150e6),
  'its battery is empty': ({ deviceStatus }) => deviceStatus.setStatus({ batteryPct: 1, isCharging: false })
}

for (const [cause, injectFault] of Object.entries(LEAD_FAULTS)) {
  test(`a member whose Roll the Lead refuses because ${cause} names the Lead`, async (context) => {
    const { time, host, camera, remote } = await setUpShoot(context, { remotes: [{}] })
    injectFault(host.services)
    await time.advanceClock(6000)
    for (const member of [camera, remote]) {
      member.controllers.session.startTake()
      await time.advanceClock(500)
      const [{ title, message }] = listTexts(member)
      assert.equal(title, `Camera 1 not ready: ${cause}`)
      assert.match(message, /Phone 1/)
    }
  })
}

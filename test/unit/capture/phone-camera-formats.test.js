// What the camera really applies, offers and logs.

import assert from 'node:assert/strict'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { assertRejection, SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

const listLoggedFields = ({ logger }, expectedMessage) =>
  logger.infoEntries.filter(({ message }) => message === expectedMessage).map(({ fields }) => fields)

function removeVideoModes (phone, removedHeight) {
  for (const camera of phone.cameras) {
    camera.videoModes = camera.videoModes.filter(({ height }) => height !== removedHeight)
  }
}

for (const platform of ['ios', 'android']) {
  testOnPhone(platform, 'a resolution that the library lowers is refused, and the old one records', async (rig) => {
    await rig.camera.open({ ...SETTINGS, fps: 60 })
    removeVideoModes(rig.phone, 2160)
    await assertRejection(rig.camera.configure({ ...SETTINGS, resolution: '4K' }), 'camera/format-unsupported')
    assert.deepEqual([(await rig.startRecording()).height, rig.phone.session.config.selectedFPS], [1080, 60])
  })

  testOnPhone(platform, 'dropped frames are in the result, and logged at their start and at the stop', async (rig) => {
    await rig.camera.open(SETTINGS)
    await rig.startRecording()
    for (const pendingDropCount of [2, 3, 4]) {
      rig.setControls({ pendingDropCount })
      await waitForDelay(rig.clock, 700)
    }
    assert.equal((await rig.stopRecording()).droppedFrameCount, 9)
    const entries = ['frames dropped', 'recording ended with dropped frames'].flatMap((message) =>
      listLoggedFields(rig, message))
    assert.deepEqual(entries.map(({ droppedFrameCount }) => droppedFrameCount), [2, 9])
  })
}

testOnPhone('ios', 'a resolution that the library raises is refused', async ({ camera, phone }) => {
  await camera.open({ ...SETTINGS, resolution: '4K' })
  removeVideoModes(phone, 1080)
  await assertRejection(camera.configure(SETTINGS), 'camera/format-unsupported')
})

testOnPhone('ios', 'a lens offers the codecs of its connected output, once it has the permission', async (rig) => {
  const listCodecs = async () => (await rig.camera.getCapabilities()).lenses
    .map(({ videoFormats }) => [...new Set(videoFormats.map(({ codec }) => codec))])
  rig.phone.cameras[1].codecs = ['hvc1', 'apcn']
  rig.setControls({ deniedPermission: 'camera' })
  assert.deepEqual(await listCodecs(), [['HEVC'], ['HEVC']])
  rig.setControls({ deniedPermission: null })
  assert.deepEqual(await listCodecs(), [['HEVC', 'ProRes422'], ['HEVC']])
})

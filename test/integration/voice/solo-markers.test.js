import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'

import { selectMarkers } from '#core/shoot/session/session-selectors.js'
import { setUpVoiceShoot } from '#test/integration/voice/voice-fixtures.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { listRecordings } from '#test/support/recording-rig.js'
import { readFcpxml } from '#test/support/timelines/fcpxml-reader.js'
import { readXmeml } from '#test/support/timelines/xmeml-reader.js'
import { waitUntil } from '#test/support/wait-until.js'

test("a solo take's voice markers survive a crash and reach the desktop's timelines", async (context) => {
  const { time, host, speakPhrase } =
    await setUpVoiceShoot(context, { hostRole: 'camera', cameras: [], delaysMs: [150] })
  const markerFrames = []
  async function speakMarker () {
    await time.advanceClock(2000)
    await speakPhrase('mark', 3000)
    markerFrames.push(Math.floor(host.select(selectMarkers).at(-1).atMs * 30 / 1000))
  }
  await speakPhrase('action')
  await speakMarker()
  await host.restartApp()
  await speakMarker()
  await speakPhrase('cut')
  host.killApp()
  // The timeline leaves out the frames that the crash lost.
  const [first, second] = listRecordings(host)
  markerFrames[1] -= Math.round((second.offsetMs - first.durationMs) * 30 / 1000)

  const rig = await createDesktopRig(context)
  const { keyValueStore, mediaStore } = host.services
  await rig.pairPhone(await rig.addPhone({ services: { keyValueStore, mediaStore } }))
  await waitUntil(() => rig.getState().groups.length === 1)
  await rig.actions.importGroups([rig.getState().groups[0].id])
  await waitUntil(() => rig.listStatuses()[0] === 'imported' && !rig.getState().groups[0].isRequested)

  const fileNames = await rig.listFileNames()
  const readTimeline = (suffix) =>
    readFile(join(rig.getState().groups[0].directory, fileNames.find((name) => name.endsWith(suffix))), 'utf8')
  const expectedMarkers = markerFrames.map((frame, index) => ({ frame, name: `Marker ${index + 1}` }))
  assert.deepEqual(readFcpxml(await readTimeline('.fcpxml')).markers, expectedMarkers)
  assert.deepEqual(readXmeml(await readTimeline('Premiere.xml')).markers, expectedMarkers)
  assert.match(await readTimeline('.edl'), /Marker 1[^]*Marker 2/)
})

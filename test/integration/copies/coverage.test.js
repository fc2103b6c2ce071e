import assert from 'node:assert/strict'
import { test } from 'node:test'

import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { listSlotCoverages, measureCoverage } from '#core/library/takes/take-coverage.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { createRecordingRig } from '#test/support/recording-rig.js'
import { describeProjectStatus, describeStatus, formatContents } from '#views/components/takes/take-description.js'
import { describeReadyTake } from '#views/texts/ready-take-text.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { formatCoverage } from '#views/texts/coverage-texts.js'

test('coverage tolerates a late start and an early stop, counts overlaps once and reports any inner gap', () => {
  for (const [spans, expectedResult] of [
    [[[900, 9100]], ['full', 8200]],
    [[[4000, 12_000], [-500, 6000]], ['full', 10_000]],
    [[[0, 5000], [5200, 10_000]], ['partial', 9800]],
    [[[1100, 10_000]], ['partial', 8900]],
    [[[10_000, 12_000]], ['none', 0]]
  ]) {
    const clips = spans.map(([offsetMs, endMs]) => ({ offsetMs, durationMs: endMs - offsetMs, skewPpm: 0 }))
    const { extent, coveredMs } = measureCoverage(clips, 10_000)
    assert.deepEqual([extent, coveredMs], expectedResult)
  }
})

test('a camera that stopped halfway is named in Arrivals, Takes and the notification', async (context) => {
  const { host, cameras, time, ...rig } = await createRecordingRig(context, { cameras: [{}, {}] })
  const notifications = []
  host.controllers.transfers.onNotification((notification) => notifications.push(getCodeText(notification)))
  await rig.startTake(10_500)
  await cameras[1].controllers.session.stopLocalRecording()
  await time.advanceClock(10_000)
  await rig.stopTake()
  const take = await rig.waitUntilReady()

  assert.deepEqual(listSlotCoverages(take).map(formatCoverage), ['Done', '0:10 of 0:20'])
  assert.equal(describeReadyTake(take).detail, 'Camera 2 has 0:10 of 0:20')
  assert.equal(describeStatus(take).text, 'Ready. Camera 2 has 0:10 of 0:20')
  assert.deepEqual(
    notifications.map(({ title, message }) => [title, message]),
    [['Take 1 is ready, with gaps', 'Camera 2 has 0:10 of 0:20.']]
  )
})

test('a camera or a whole take without a clip is said to have no video', () => {
  const take = buildReadyTake()
  const [partialTake, emptyTake] = [2, 0].map((clipCount) => ({ ...take, clips: take.clips.slice(0, clipCount) }))
  assert.deepEqual([describeReadyTake(take).detail, formatContents(take)], ['100% arrived', '0:10 · 3 cameras'])
  assert.deepEqual(
    [describeReadyTake(partialTake).detail, formatContents(partialTake)],
    ['Camera 3 has no video', '0:10 · 2 of 3 cameras']
  )
  assert.equal(describeReadyTake(emptyTake).title, 'Take 1 has no video')
  assert.equal(describeStatus(emptyTake).text, 'No video')
})

test('a project names the cameras that each of its takes lacks, before and after its export', () => {
  const take = buildReadyTake()
  const takes = [take, { ...take, number: 2, clips: take.clips.slice(0, 2) }]
  assert.deepEqual([{}, { exportSignature: computeJoinedSignature(takes) }, { exportSignature: '[]' }]
    .map((project) => describeProjectStatus(project, takes).text),
  [
    'Ready. Camera 3 of take 2 has no video',
    'Exported without camera 3 of take 2',
    'Changed since export. Camera 3 of take 2 has no video'
  ])
  const otherTakes = [...takes, { ...take, number: 5, clips: take.clips.slice(0, 1) }]
  assert.equal(
    describeProjectStatus({ exportSignature: computeJoinedSignature(otherTakes) }, otherTakes).text,
    'Exported without camera 3 of take 2 and cameras 2 and 3 of take 5'
  )
  assert.deepEqual(describeProjectStatus({}, [take]), { text: 'Ready', color: 'text' })
})

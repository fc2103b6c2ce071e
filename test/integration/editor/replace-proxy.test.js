import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { createRecordingRig, listTakeVideoPaths } from '#test/support/recording-rig.js'

const listProxyPaths = ({ clips }) => clips.flatMap(({ proxyPath }) => proxyPath ?? []).sort()

for (const slot of [1, 2]) {
  test(`replacing slot ${slot}’s proxy unplans it at once, gets a new one and keeps the edit`, async (context) => {
    const { host, time, ...rig } = await createRecordingRig(context, { hostRole: 'lead' })
    const { editor } = host.controllers
    await rig.recordTake(3000)
    const { id: takeId, clips } = await rig.waitUntilReady()
    const [damagedClip, otherClip] = slot === 1 ? clips : clips.toReversed()
    await editor.applyEdit(takeId, { type: 'reswitch', frame: 20, slot: 2 })
    await editor.setSoundMode(takeId, 'mix')

    await editor.replaceProxy(takeId, damagedClip)
    const { video, audio } = selectRenderPlan(rig.getTake())
    assert.equal(rig.getTake().status, 'ready')
    assert.deepEqual(
      [...video.items, ...audio.tracks.flat()].map(({ path }) => path), Array(2).fill(otherClip.proxyPath)
    )

    await time.advanceUntil(() => listProxyPaths(rig.getTake()).length === 2)
    await time.advanceClock(1000)
    assert.equal(selectRenderPlan(rig.getTake()).video.items.length, 2)
    const storedPaths = await listTakeVideoPaths(host)
    assert.deepEqual(storedPaths.sort(), listProxyPaths(rig.getTake()))
  })
}

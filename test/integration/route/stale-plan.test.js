import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectRouteKind } from '#core/peers/route/route-slice.js'
import { ANDROID, getTransport, setUpRadioShoot } from '#test/support/radio-rig.js'

test('a member ignores a plan that a later one has overtaken, and applies the next', async (context) => {
  const { time, host, cameras: [camera], advanceToTransport, assertNoErrors } =
    await setUpRadioShoot({ phones: [ANDROID, ANDROID] })
  await advanceToTransport('wifi')
  const { mock } = context.mock.method(camera.runtime.hub, 'sendMessage')
  await time.advanceClock(5000)
  const [, , { revision, network }] = mock.calls.findLast((call) => call.arguments[1] === 'route/status').arguments

  async function deliverPlanWithoutRoute (planRevision) {
    const plan = {
      revision: planRevision, network, route: null, group: null, isGroupActive: false, port: null, retryCount: 0
    }
    const routeKinds = new Set([camera.select(selectRouteKind)])
    const unsubscribe = camera.runtime.store.subscribe(() => routeKinds.add(camera.select(selectRouteKind)))
    host.runtime.hub.sendMessage(camera.id, 'route/plan', plan)
    await time.advanceClock(1000)
    unsubscribe()
    return [...routeKinds]
  }

  assert.ok(revision > 1)
  for (const staleRevision of [revision - 1, revision]) {
    assert.deepEqual(await deliverPlanWithoutRoute(staleRevision), ['group'], `revision ${staleRevision}`)
    assert.equal(getTransport(camera, host), 'wifi')
  }
  assert.deepEqual(await deliverPlanWithoutRoute(revision + 1), ['group', null])
  assertNoErrors()
})

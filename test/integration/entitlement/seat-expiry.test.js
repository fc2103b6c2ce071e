import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectIsExpiryUnverified, selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { DAY_MS } from '#core/device/entitlement/loan-rules.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { selectSessionState } from '#core/shoot/session/session-selectors.js'
import { collectTake } from '#test/integration/session/session-fixtures.js'
import { listRecordings } from '#test/support/recording-rig.js'

import { createEntitlementRig, getEntitlement, getOutcomeCode } from './entitlement-rig.js'

async function borrowSeatOffline (context, days, borrowerOptions) {
  const rig = await createEntitlementRig(context, borrowerOptions)
  await rig.borrowSeat(days)
  rig.server.network.isRequestLost = true
  return { ...rig, getTier: () => rig.borrower.select(selectTier) }
}

for (const [name, wallOffsetMs] of [['correct', 0], ['a year ahead', 365 * DAY_MS], ['a year behind', -365 * DAY_MS]]) {
  test(`a seat lasts exactly its days, across a restart, on a clock that is ${name}`, async (context) => {
    const { time, borrower, skipTime, getTier } = await borrowSeatOffline(context, 3, { wallOffsetMs })
    await skipTime(3 * DAY_MS - 90_000)
    await borrower.restartApp()
    await time.advanceClock(89_999)
    assert.equal(getTier(), 'lent')

    await time.advanceClock(1)

    assert.equal(getTier(), 'free')
  })
}

test('setting the clock back does not revive an expired seat, offline or online', async (context) => {
  const { server, borrower, skipTime, stepClocks, getTier } = await borrowSeatOffline(context, 3)
  await skipTime(4 * DAY_MS)
  await stepClocks({ wallMs: -3 * DAY_MS })
  await borrower.restartApp()
  assert.equal(getTier(), 'free')

  server.network.isRequestLost = false
  await stepClocks({ wallMs: 0 })

  assert.equal(getTier(), 'free')
  assert.equal(borrower.select(selectIsExpiryUnverified), false)
  const requestCount = server.requests.length
  await stepClocks({ wallMs: -DAY_MS })
  assert.equal(server.requests.length, requestCount)
})

test('a seat that expired while the app was closed stays expired if the clock is set back first', async (context) => {
  const { borrower, skipTime, stepClocks, getTier } = await borrowSeatOffline(context, 3)
  borrower.killApp()
  await skipTime(4 * DAY_MS)
  await stepClocks({ wallMs: -3 * DAY_MS })
  await borrower.startApp()

  assert.equal(getTier(), 'free')
})

test('a seat keeps expiring after its clock is set back, also while the monotonic clock stops', async (context) => {
  const { skipTime, stepClocks, getTier } = await borrowSeatOffline(context, 3)
  await skipTime(2 * DAY_MS)
  await stepClocks({ wallMs: -365 * DAY_MS })
  assert.equal(getTier(), 'lent')

  await stepClocks({ wallMs: DAY_MS })

  assert.equal(getTier(), 'free')
})

test('a seat is restored, with its true time left, once a clock that was set ahead is corrected', async (context) => {
  const { server, skipTime, stepClocks, getTier } = await borrowSeatOffline(context, 3)
  await stepClocks({ wallMs: 365 * DAY_MS })
  assert.equal(getTier(), 'free')
  await skipTime(DAY_MS)

  server.network.isRequestLost = false
  await stepClocks({ wallMs: -365 * DAY_MS })

  await skipTime(2 * DAY_MS - 1)
  assert.equal(getTier(), 'lent')
  await skipTime(1)
  assert.equal(getTier(), 'free')
})

test('the server gives a seat back on request while the clock is still ahead', async (context) => {
  const { server, borrower, stepClocks, getTier } = await borrowSeatOffline(context, 3)
  await stepClocks({ wallMs: 365 * DAY_MS })
  server.network.isRequestLost = false

  await borrower.controllers.entitlement.verifySeat()

  assert.equal(getTier(), 'lent')
})

test("the borrower's listener applies the server's expiry", async (context) => {
  const { server, serverClock, borrower, getTier } = await borrowSeatOffline(context, 3)
  const [code] = server.loans.keys()
  context.after(borrower.controllers.entitlement.subscribeLoans([code]))
  const expiresAt = new Date(serverClock.getWallTimeMs()).toISOString()

  server.updateLoan(code, { expiresAt })

  assert.equal(getEntitlement(borrower).expiresAt, expiresAt)
  assert.equal(getTier(), 'free')
})

test('a shoot makes no loan request, and an expiry during it keeps the take and locks the next', async (context) => {
  const rig = await borrowSeatOffline(context, 1)
  const { time, server, lender, borrower: host } = rig
  await rig.skipTime(DAY_MS - 30_000)
  const requestCount = server.requests.length
  for (const device of [host, lender]) await device.restartApp()
  host.controllers.membership.enterRole('lead')
  await rig.pairDevice(host, lender)
  await time.advanceClock(5000)
  await host.controllers.session.startTake()
  await time.advanceClock(40_000)
  assert.deepEqual([rig.getTier(), host.select(selectSessionState)], ['free', 'rolling'])

  const { clips } = await collectTake({ time, host })
  await host.controllers.session.startTake()

  assert.deepEqual([clips.length, listRecordings(host).length], [2, 1])
  assert.deepEqual(host.listShownNoticeCodes(), ['seat-loan/expired', 'session/lead-locked'])
  assert.equal(server.requests.length, requestCount)
})

test('the Redeem screen no longer confirms a seat that has ended', async (context) => {
  const { borrower, skipTime } = await borrowSeatOffline(context, 1)
  assert.equal(getOutcomeCode(borrower, 'redeem'), 'seat-loan/redeemed')
  await skipTime(DAY_MS)
  assert.equal(getOutcomeCode(borrower, 'redeem'), undefined)
})

test('between takes, a host is warned in the last half hour of its seat', async (context) => {
  const { time, borrower, skipTime } = await borrowSeatOffline(context, 1)
  const listProblems = () => borrower.select(selectProblems).map(({ code, params }) => [code, params.minutesLeft])
  borrower.controllers.membership.enterRole('lead')
  await skipTime(DAY_MS - 31 * 60_000)
  await time.advanceClock(2000)
  assert.deepEqual(listProblems(), [])

  await time.advanceClock(60_000)
  assert.deepEqual(listProblems(), [['seat-loan/ending', 30]])
  await borrower.controllers.session.startTake()
  await time.advanceClock(2000)
  assert.deepEqual(listProblems(), [])
})

test('a seat that ended while the app was closed is reported once, at the next launch', async (context) => {
  const { borrower } = await borrowSeatOffline(context, 1)
  borrower.services.clock.stepMonotonicClock(2 * DAY_MS * 1000)
  for (const expectedCodes of [['seat-loan/expired'], []]) {
    await borrower.restartApp()
    assert.deepEqual(borrower.listShownNoticeCodes(), expectedCodes)
  }
})

for (const role of ['lead', 'deck']) {
  test(`after its seat has ended, a ${role} still collects every camera’s copy, but cannot roll`, async (context) => {
    const rig = await borrowSeatOffline(context, 1)
    const { time, borrower: host } = rig
    const cameraOptions = { supportsLiveProxy: false }
    const cameras = [await rig.addDevice({ cameraOptions }), await rig.addDevice({ cameraOptions })]
    const getTake = () => host.select(selectAllTakes)[0]
    host.controllers.membership.enterRole(role)
    for (const camera of cameras) await rig.pairDevice(host, camera)
    await time.advanceClock(5000)
    await host.controllers.session.startTake()
    await time.advanceClock(30_000)
    await host.controllers.session.stopTake()
    await time.advanceUntil(() => getTake().isStopped)
    await rig.skipTime(DAY_MS)
    await host.restartApp()
    assert.deepEqual([rig.getTier(), getTake().status], ['free', 'receiving'])

    host.controllers.membership.reopenShoot({ role, cameras: getTake().cameras })
    await time.advanceUntil(() => getTake().status === 'ready', { timeoutMs: 120_000 })
    await host.controllers.session.startTake()
    assert.equal(host.listShownNoticeCodes().at(-1), role === 'lead' ? 'session/lead-locked' : 'session/camera-limit')
  })
}

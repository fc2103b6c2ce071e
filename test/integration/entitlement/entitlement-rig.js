// A lender and a borrower, each a whole runtime, on one fake loan server and virtual time.

import { selectEntitlement, selectRequest } from '#core/device/entitlement/entitlement-slice.js'
import { createFakeSeatLoans } from '#test/fakes/fake-seat-loans.js'
import { createCheckedRig } from '#test/support/test-rig.js'

export const getEntitlement = (device) => device.select(selectEntitlement)
export const getOutcomeCode = (device, requestName) => device.select(selectRequest, requestName).outcome?.code

export async function createEntitlementRig (context, borrowerOptions) {
  const rig = createCheckedRig(context)
  const serverClock = rig.time.createClock()
  const server = createFakeSeatLoans({ clock: serverClock })
  const services = { seatLoans: server }
  const lender = await rig.addDevice({ tier: 'pro', services })
  const borrower = await rig.addDevice({ services, ...borrowerOptions })

  async function lendSeat (days) {
    await lender.controllers.entitlement.lendSeat(days)
    return getEntitlement(lender).lentCodes[0].code
  }

  /** Moves the borrower's clocks while its app is in the background. */
  async function stepClocks ({ wallMs, monotonicMs = 0 }) {
    const { clock, system } = borrower.services
    system.setForeground(false)
    clock.stepWallClock(wallMs)
    clock.stepMonotonicClock(monotonicMs * 1000)
    system.setForeground(true)
    await rig.time.advanceClock(0)
  }

  return {
    ...rig,
    server,
    serverClock,
    lender,
    borrower,
    lendSeat,
    stepClocks,
    borrowSeat: async (days) => borrower.controllers.entitlement.redeemSeat(await lendSeat(days)),

    /** Advances the clocks in one step, without running each intermediate timer. */
    skipTime (durationMs) {
      serverClock.stepWallClock(durationMs)
      return stepClocks({ wallMs: durationMs, monotonicMs: durationMs })
    }
  }
}

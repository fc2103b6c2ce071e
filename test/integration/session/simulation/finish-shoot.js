// Ends a simulated shoot: clears every fault, stops the takes, and reconnects each host to its former members.
// Nothing here restarts an app, so recovery depends on the app's own retries.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectPendingTakes } from '#core/library/transfers/incoming-clips.js'
import { selectUnsentRecordings } from '#core/library/transfers/outgoing-clips.js'
import { selectIsVaultInUse } from '#core/library/vault/vault-items.js'
import { selectIsVaultUnlocked } from '#core/library/vault/vault-slice.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectInterruption, selectIsRolling } from '#core/shoot/session/session-selectors.js'

import { assertPhone } from './oracle/check-phone.js'
import { assertTakes } from './oracle/check-takes.js'
import { assertGuarantee } from './oracle/violation.js'
import { arePeersConnected } from './simulated-phone.js'
import { runStep } from './steps/run-step.js'

// Their sum exceeds the longest backoff of a retry.
const CHECK_DELAYS_MS = [700, 700, 1000, 1000, 2000, 3000, 5000, 10_000, 20_000, 40_000]

const runPhoneStep = (simulation, type, { index }, options) => runStep(simulation, { type, phone: index, ...options })

async function endFaults (simulation) {
  await runStep(simulation, { type: 'setLink', profile: 'fast' })
  for (const phone of simulation.phones) {
    await runPhoneStep(simulation, 'setDiskFault', phone, { fault: null })
    await runPhoneStep(simulation, 'setInRange', phone, { isInRange: true })
    await runPhoneStep(simulation, 'openApp', phone)
    await runPhoneStep(simulation, 'setCall', phone, { call: null })
    if (phone.hasLostScreenLock) await runPhoneStep(simulation, 'unlockVault', phone)
  }
}

/** Repeated, because a member's copy can make a host resume a take, and a take can join the vault late. */
async function stopTakesAndUnlockVaults (simulation) {
  for (const phone of simulation.phones) {
    const hasOpenTake = phone.select(selectIsRolling) || phone.select(selectInterruption)
    if (hasOpenTake && !simulation.findHost(phone)?.select(selectIsHost)) {
      await runPhoneStep(simulation, 'stopLocalRecording', phone)
    }
    if (phone.select(selectIsVaultInUse) && !phone.select(selectIsVaultUnlocked)) {
      await runPhoneStep(simulation, 'unlockVault', phone)
    }
  }
}

/** Resolves once `assertState` does, or rejects with its last violation. */
async function waitForState (simulation, assertState) {
  for (const [index, delayMs] of CHECK_DELAYS_MS.entries()) {
    await stopTakesAndUnlockVaults(simulation)
    await simulation.time.advanceClock(delayMs)
    simulation.monitor.finishStep()
    try {
      return await assertState()
    } catch (error) {
      if (!error.guarantee || index === CHECK_DELAYS_MS.length - 1) throw error
    }
  }
}

function assertCollected (host) {
  const [pendingTake] = host.select(selectPendingTakes)
  assertGuarantee('progress', !pendingTake, `take ${pendingTake?.number} of ${host.name} is still pending`)
  for (const phone of [host, ...host.members]) {
    const isUnfinished = ({ status }) => status === 'recording' || status === 'unrecovered'
    // A fifth phone keeps its proxy, because the take has no slot for it.
    const hasRefusedClip = Object.values(host.getState().takes.entities).some((take) => take.hasRefusedClip)
    const recording = phone.select(selectAllRecordings).find(isUnfinished) ??
      phone.select(selectUnsentRecordings).find(({ take }) => take.hostDeviceId === host.id && !hasRefusedClip)
    assertGuarantee('progress', !recording, `path ${recording?.path} of ${phone.name} is not repaired or sent`)
  }
}

/** A member that is in another shoot returns as a Remote, which needs no slot. */
async function reconnectMembers (simulation, host) {
  if (!host.select(selectIsHost)) await runPhoneStep(simulation, 'enterRole', host, { role: 'deck' })
  await waitForState(simulation, async () => {
    for (const member of [...host.members].filter((phone) => simulation.findHost(phone) !== host)) {
      await runPhoneStep(simulation, 'joinHost', member, { peer: host.index, role: 'remote' })
    }
    for (const member of host.members) {
      assertGuarantee('roles', arePeersConnected(host, member), `${member.name} cannot join ${host.name}`)
    }
    assertCollected(host)
    await assertTakes(simulation, host)
    for (const phone of [host, ...host.members]) await assertPhone(simulation, phone, (take) => take.host === host)
  })
}

export async function finishShoot (simulation) {
  const { phones, truth } = simulation
  await endFaults(simulation)
  const hosts = phones.filter((phone) => truth.listTakes(phone).length > 0)
    .sort((left, right) => right.select(selectIsHost) - left.select(selectIsHost))
  for (const host of hosts) await reconnectMembers(simulation, host)
  // Every guarantee that held after a reconnection must still hold.
  await waitForState(simulation, async () => {
    for (const host of hosts) await assertTakes(simulation, host)
    for (const phone of phones) await assertPhone(simulation, phone, () => true)
  })
}

// What users do with the vault. They write down each recovery code that it shows.

import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

async function runVaultAction ({ time }, phone, action) {
  const result = await time.advanceUntilSettled(action)
  const code = phone.controllers.vault.getRecoveryCode()
  if (code) phone.recoveryCodes.add(code)
  return result
}

export const VAULT_STEPS = {
  async setVault (simulation, { phone, isOn }) {
    if (!isOn) phone.conditions.isVaultOn = false
    if (!await runVaultAction(simulation, phone, phone.controllers.vault.setEnabled(isOn))) return
    phone.conditions.isVaultOn = isOn
    const take = simulation.truth.findCurrentTake(phone)
    if (isOn && take?.host === phone && phone.select(selectIsRolling)) take.isInVault = true
  },

  async unlockVault (simulation, { phone }) {
    const { vault } = phone.controllers
    for (const code of phone.hasLostScreenLock ? [...phone.recoveryCodes] : []) {
      await runVaultAction(simulation, phone, vault.restoreVault(code))
    }
    await runVaultAction(simulation, phone, vault.unlockVault())
  },

  /** The user leaves the app, removes the screen lock and sets a new one. Android destroys the wrapping key. */
  removeScreenLock (_, { phone }) {
    if (phone.recoveryCodes.size === 0) return
    phone.sleepDevice()
    phone.services.biometrics.state.secret = null
    phone.hasLostScreenLock = true
  }
}

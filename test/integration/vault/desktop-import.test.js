import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'

import { assertOnlyCiphertext } from './vault-fixtures.js'

process.env.TZ = 'UTC'

test('a desktop imports the plaintext of a vault file only after the unlock', async (context) => {
  const rig = await createDesktopRig(context)
  const phone = await rig.addPhone()
  await phone.controllers.vault.setEnabled(true)
  const recording = await phone.addClip({ sizeBytes: 2e6 })
  await waitUntil(() => phone.getState().vault.encryptedPaths.length === 1)
  await rig.pairPhone(phone)
  await rig.importAll()
  await waitUntil(() => rig.listStatuses().join() === 'failed')
  assert.equal(rig.appendedBytes, 0)

  await phone.controllers.vault.unlockVault()
  await rig.waitForCompletion()
  await rig.assertIdentical(phone.runtime, recording, '2027-01-08_Take-1/2027-01-08_Take-1_Phone-1.mp4')
  await assertOnlyCiphertext(phone, 1)
})

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { selectIsVaultUnlocked } from '#core/library/vault/vault-slice.js'

import { createVaultRig } from './vault-fixtures.js'

test('a failed read of the private key keeps the key pair, and the vault opens afterwards', async (context) => {
  const { device } = await createVaultRig(context)
  const { encryptedStore } = device.services
  const setItem = context.mock.method(encryptedStore, 'setItem')
  const getItem = context.mock.method(encryptedStore, 'getItem', async () => {
    throw new AppError('storage/encrypted-unavailable', 'the keystore is unavailable')
  })
  await device.controllers.vault.unlockVault()
  assert.equal(device.select(selectIsVaultUnlocked), false)

  getItem.mock.restore()
  await device.controllers.vault.unlockVault()
  assert.deepEqual([device.select(selectIsVaultUnlocked), setItem.mock.callCount()], [true, 0])
  assert.deepEqual(device.listShownNoticeCodes(), ['storage/encrypted-unavailable'])
})

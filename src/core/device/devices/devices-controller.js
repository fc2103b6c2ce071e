// Owns this device's identity and its Device records. The private key stays out of the store and the record store.

import { AppError } from '#core/foundation/common/app-error.js'
import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import {
  BOOLEAN_SCHEMA, defineArray, defineObject, defineString, PUBLIC_KEY_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'
import {
  deriveDeviceId, KIND_SCHEMA, loadIdentityKeyPair, NAME_SCHEMA, normalizeName
} from '#core/link/handshake/device-identity.js'

import { devicesSlice, selectDeviceById, selectLocalDevice, selectTrustedDevices } from './devices-slice.js'

const { setDevices, updateLocalDevice } = devicesSlice.actions

const LOCAL_DEVICE_RECORD = {
  key: 'local-device',
  format: { version: 1, schema: defineObject({ name: NAME_SCHEMA }) },
  selectValue: (state) => ({ name: selectLocalDevice(state).name }),
  createUpdateAction: updateLocalDevice
}

const DEVICE_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  name: NAME_SCHEMA,
  kind: KIND_SCHEMA,
  pairedAt: defineString(32),
  publicKey: PUBLIC_KEY_SCHEMA,
  trusted: BOOLEAN_SCHEMA
})

const DEVICES_RECORD = {
  key: 'devices',
  format: { version: 1, schema: defineArray(DEVICE_SCHEMA) },
  selectValue: selectTrustedDevices,
  createUpdateAction: setDevices
}

export function createDevicesController ({
  store, clock, crypto, secretStore, system, protocol, recordStore, notices
}) {
  const localRecord = createPersistedState({ store, recordStore, notices, ...LOCAL_DEVICE_RECORD })
  const devicesRecord = createPersistedState({ store, recordStore, notices, ...DEVICES_RECORD })
  const deletedDeviceIds = new Set()
  let keyPair = null

  const listDevices = () => selectTrustedDevices(store.getState())
  const listOtherDevices = (deviceId) => listDevices().filter(({ id }) => id !== deviceId)

  function requireKeyPair () {
    if (keyPair) return keyPair
    throw new AppError('devices/keychain-unavailable', 'identity key pair is not loaded')
  }

  function setDeviceProperty (deviceId, property, value) {
    const device = selectDeviceById(store.getState(), deviceId)
    if (!device || device[property] === value) return
    devicesRecord.updateState(listDevices().map((other) => other === device ? { ...device, [property]: value } : other))
  }

  return {
    async initialize () {
      const { name, kind } = system.getDeviceInfo()
      store.dispatch(updateLocalDevice({ name: normalizeName(name) || kind, kind }))
      await Promise.all([localRecord.loadState(), devicesRecord.loadState()])
      try {
        keyPair = await loadIdentityKeyPair({ secretStore, crypto })
      } finally {
        // Without its key a device cannot connect, but it still records alone under a temporary id.
        const id = keyPair ? deriveDeviceId(crypto, keyPair.publicKey) : createUuid(crypto)
        store.dispatch(updateLocalDevice({ id }))
      }
    },

    /** Returns the handshake's Identity for `role`. Throws `devices/keychain-unavailable`. */
    getIdentity (role) {
      const { name, kind } = selectLocalDevice(store.getState())
      return { keyPair: requireKeyPair(), name, kind, role, protocol }
    },

    /** Returns a secret key for the purpose that `label` names. It lasts as long as this device's id. */
    deriveKey: (label) => crypto.computeHmac({ key: requireKeyPair().privateKey, data: encodeUtf8(label) }),

    /** A device that paired as a desktop is trusted in that role only, and no other device is trusted in it. */
    isTrusted ({ deviceId, publicKey, role }) {
      const device = selectDeviceById(store.getState(), deviceId)
      return device?.trusted === true && device.publicKey === publicKey &&
        (device.kind === 'desktop') === (role === 'desktop')
    },

    /** Whether the device has a record, or had one since the app started. */
    isKnown: (deviceId) => deletedDeviceIds.has(deviceId) || selectDeviceById(store.getState(), deviceId) !== undefined,

    async renameLocalDevice (text) {
      const name = normalizeName(text)
      if (name) await localRecord.updateState({ name })
      else notices.showNotice('devices/empty-name')
    },

    saveTrustedDevice ({ deviceId, name, kind, publicKey }) {
      const pairedAt = getIsoDate(clock)
      const device = { id: deviceId, name, kind, pairedAt, publicKey, trusted: true }
      return devicesRecord.updateState([...listOtherDevices(deviceId), device])
    },

    updateDeviceName: ({ deviceId, name }) => setDeviceProperty(deviceId, 'name', name),
    revokeTrust: (deviceId) => setDeviceProperty(deviceId, 'trusted', false),

    /** Membership follows the records, so the device is disconnected before this returns. Takes are untouched. */
    deleteTrustedDevice (deviceId) {
      deletedDeviceIds.add(deviceId)
      return devicesRecord.updateState(listOtherDevices(deviceId))
    }
  }
}

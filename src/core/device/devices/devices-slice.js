// This device, and the Device record of every device that it has paired with.

import { createSlice } from '@reduxjs/toolkit'

/**
 * @typedef {object} Device
 * @property {string} id
 * @property {string} name
 * @property {'phone' | 'tablet' | 'watch' | 'desktop'} kind
 * @property {string} pairedAt
 * @property {string} publicKey
 * @property {boolean} trusted False once that device has shown that it lacks this one's key. Only pairing resets it.
 */

export const devicesSlice = createSlice({
  name: 'devices',
  initialState: { localDevice: { id: null, name: '', kind: 'phone' }, trustedDevices: [] },
  reducers: {
    updateLocalDevice (state, { payload }) { Object.assign(state.localDevice, payload) },
    setDevices (state, { payload }) { state.trustedDevices = payload }
  }
})

export const selectLocalDevice = (state) => state.devices.localDevice
export const selectLocalDeviceId = (state) => state.devices.localDevice.id
export const selectTrustedDevices = (state) => state.devices.trustedDevices
export const selectDeviceById = (state, deviceId) => selectTrustedDevices(state).find(({ id }) => id === deviceId)

// The passing state of proxy transfers. Everything that must survive a restart is in Take and Recording records.

import { createSlice } from '@reduxjs/toolkit'

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'

/** A null `value` removes the entry. */
const createEntryReducer = (field) => (transfers, { payload: { key, value } }) => {
  if (value === null) delete transfers[field][key]
  else transfers[field][key] = value
}

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: {
    /** By the device id of each connected camera or host. */
    transports: {},
    /** On a camera, by recording id: `{ estimatedBytes }` while it is transcoded, or `{ problem }`. */
    transcodes: {},
    /** On a host, by `getPeerTakeKey`: why the camera is not making its proxies. */
    delayReasons: {},
    /** On a host, by `getPeerTakeKey`: the last failure of a download or remux. */
    problems: {},
    /** On a host, by proxy id: `{ receivedBytes, bytesPerSecond }`. */
    progress: {}
  },
  reducers: {
    setTransport: createEntryReducer('transports'),
    setTranscode: createEntryReducer('transcodes'),
    setDelayReason: createEntryReducer('delayReasons'),
    setProblem: createEntryReducer('problems'),
    setProgress: (transfers, { payload }) => ({ ...transfers, progress: payload })
  }
})

export const getPeerTakeKey = (deviceId, takeId) => `${deviceId} ${takeId}`

export const selectTransports = (state) => state.transfers.transports
export const selectTranscodes = (state) => state.transfers.transcodes

/** `local` for this device itself, and undefined for one that is not connected. */
export const selectTransport = (state, deviceId) =>
  deviceId === selectLocalDeviceId(state) ? 'local' : state.transfers.transports[deviceId]

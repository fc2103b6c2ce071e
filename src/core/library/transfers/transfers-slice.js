// The transient state of proxy transfers. Everything that must survive a restart is in Take and Recording records.

import { createSlice } from '@reduxjs/toolkit'

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'

/** A null `value` removes the entry. */
const createEntryReducer = (field) => (transfers, { payload: { key, value } }) => {
  if (value === null) delete transfers[field][key]
  else transfers[field][key] = value
}

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: {
    /** By the device id of each connected phone. */
    transports: {},
    /** On a camera, by recording id: `{ recordingId }` with `estimatedBytes` while it is transcoded, or `problem`. */
    transcodes: {},
    /** On a host, by `getClipKey` or, for all its clips, by a camera's device id: why no proxy is being made. */
    delayReasons: {},
    /** On a host: the last failure of a download or remux by `getClipKey`, and of a clip list by device id. */
    problems: {},
    /** On a host, by proxy id: `{ receivedBytes, bytesPerSecond }`. */
    progress: {},
    /** By device id: true once that phone has reported its copies on the current connection. */
    hasReportedCopies: {},
    /** On a host, by device id: true while that camera has a clip that it was not yet told to release. */
    hasUnreleasedClips: {},
    /** On a camera: null, or `{ fraction, secondsLeft }` of the proxies that its host lacks. */
    upload: null,
    /** By the device id of a host, which may be this one: true while it waits for the last proxies to end its shoot. */
    isEnding: {},
    /** This phone's recording needs the space of the unfinished downloads. */
    isEvicting: false
  },
  reducers: {
    setTransport: createEntryReducer('transports'),
    setTranscode: createEntryReducer('transcodes'),
    setDelayReason: createEntryReducer('delayReasons'),
    setProblem: createEntryReducer('problems'),
    setProgress: createEntryReducer('progress'),
    setHasReportedCopies: createEntryReducer('hasReportedCopies'),
    setHasUnreleasedClips: createEntryReducer('hasUnreleasedClips'),
    setEnding: createEntryReducer('isEnding'),
    setUpload: (transfers, { payload }) => ({ ...transfers, upload: payload }),
    setEvicting: (transfers, { payload }) => ({ ...transfers, isEvicting: payload })
  }
})

export const getClipKey = ({ deviceId, id }) => `${deviceId} ${id}`

export const selectTransports = (state) => state.transfers.transports
export const selectTranscodes = (state) => state.transfers.transcodes
export const selectDelayReasons = (state) => state.transfers.delayReasons
export const selectUpload = (state) => state.transfers.upload
export const selectIsEnding = (state) => Boolean(state.transfers.isEnding[selectLocalDeviceId(state)])
export const selectIsEvicting = (state) => state.transfers.isEvicting

/** `local` for this device itself, and undefined for one that is not connected. */
export const selectTransport = (state, deviceId) =>
  deviceId === selectLocalDeviceId(state) ? 'local' : state.transfers.transports[deviceId]

export function selectCanCarryProxy (state, deviceId) {
  const transport = selectTransport(state, deviceId)
  return transport === 'local' || (Boolean(transport) && canCarryMedia(transport))
}

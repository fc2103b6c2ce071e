// What the control strip knows about each camera. A report holds only what that camera has confirmed.

import { createSlice } from '@reduxjs/toolkit'

const INITIAL_STATE = {
  reportsByDeviceId: {},
  /** By device id, why the last read failed: a reason of camera-client.js, or null. */
  failuresByDeviceId: {},
  /** `idle`, `busy`, or `matched` while Match all can be undone. */
  matchStatus: 'idle',
  /** The mismatch problems with which the last take was rolled. */
  acceptedMismatches: [],
  isAdjustedByHost: false
}

export const cameraControlSlice = createSlice({
  name: 'cameraControl',
  initialState: INITIAL_STATE,
  reducers: {
    updateCameraControl: (state, { payload }) => Object.assign(state, payload),
    resetCameraControl: () => INITIAL_STATE,
    setReport (state, { payload: { deviceId, report = null, failure = null } }) {
      state.reportsByDeviceId[deviceId] = report
      state.failuresByDeviceId[deviceId] = failure
    }
  }
})

export const selectCameraReport = (state, deviceId) => state.cameraControl.reportsByDeviceId[deviceId] ?? null
export const selectReportFailure = (state, deviceId) => state.cameraControl.failuresByDeviceId[deviceId] ?? null
export const selectMatchStatus = (state) => state.cameraControl.matchStatus
export const selectIsAdjustedByHost = (state) => state.cameraControl.isAdjustedByHost

export const selectIsMismatchAccepted = (state, { code, params }) =>
  state.cameraControl.acceptedMismatches.some((other) => other.code === code && other.params.slot === params.slot)

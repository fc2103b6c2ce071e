// Which Wi-Fi path the shoot uses, and why a connected device is not on it yet.

import { createSlice } from '@reduxjs/toolkit'

export const routeSlice = createSlice({
  name: 'route',
  initialState: {
    /** Null, 'shared-network', 'peer-to-peer' or 'group'. */
    kind: null,
    /** `{ deviceId, isLocal, isProgress, canRetry, code, params }` for each device that has only BLE. */
    problems: []
  },
  reducers: {
    setRouteState: (state, { payload }) => payload
  }
})

export const selectRouteState = (state) => state.route
export const selectRouteKind = (state) => state.route.kind

/** Why the connection to the peer `deviceId` is on BLE, or null. */
export function selectWifiProblem (state, deviceId) {
  return state.route.problems.find((problem) => problem.isLocal || problem.deviceId === deviceId) ?? null
}

/** The first problem that needs the user, else the first that is only progress, else null. */
export function selectMainWifiProblem (state) {
  const { problems } = state.route
  return problems.find(({ isProgress }) => !isProgress) ?? problems[0] ?? null
}

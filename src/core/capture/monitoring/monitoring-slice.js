// Which monitoring tools are on. Each camera colour has its own LUT, because a LUT suits one kind of signal.

import { createSlice } from '@reduxjs/toolkit'

import { selectCamera, selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { selectLutById } from '#core/capture/luts/luts-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { SCOPE_FUNCTIONS } from './scopes.js'

const VIDEO_TOOL_NAMES = ['loupe', 'peaking', 'zebras', 'falseColour']
const SCOPE_NAMES = Object.keys(SCOPE_FUNCTIONS)

export const TOOL_NAMES = [...VIDEO_TOOL_NAMES, ...SCOPE_NAMES, 'grid', 'level']
export const ZEBRA_IRE_RANGE = { minimum: 70, maximum: 100 }
export const NO_LUT_ID = 'none'
export const REC_709_LUT_ID = 'rec709'

export const monitoringSlice = createSlice({
  name: 'monitoring',
  initialState: {
    settings: {
      tools: Object.fromEntries(TOOL_NAMES.map((name) => [name, false])),
      zebraIre: 95,
      loupeTarget: { x: 0.5, y: 0.5 },
      lutIdByColour: {}
    },
    /** Why the tools that need frames show nothing. */
    problem: null
  },
  reducers: {
    updateSettings: (monitoring, { payload }) => ({ ...monitoring, settings: { ...monitoring.settings, ...payload } }),
    setProblem: (monitoring, { payload }) => ({ ...monitoring, problem: payload })
  }
})

export const selectMonitoringSettings = (state) => state.monitoring.settings
export const selectMonitoringTools = (state) => state.monitoring.settings.tools
export const selectMonitoringProblem = (state) => state.monitoring.problem
export const selectMonitoredColour = (state) =>
  selectCamera(state).isSensorPreview ? 'SDR' : selectCameraSettings(state).colour

/** NO_LUT_ID, REC_709_LUT_ID or an imported LUT's id. A deleted LUT falls back to the colour's default. */
export function selectActiveLutId (state, colour = selectMonitoredColour(state)) {
  const lutId = selectMonitoringSettings(state).lutIdByColour[colour]
  if (lutId === NO_LUT_ID || selectLutById(state, lutId)) return lutId
  return colour === 'SDR' ? NO_LUT_ID : REC_709_LUT_ID
}

export const selectHasLut = (state, colour) => selectActiveLutId(state, colour) !== NO_LUT_ID

export const selectIsVideoProcessed = (state, colour) =>
  selectHasLut(state, colour) || VIDEO_TOOL_NAMES.some((name) => selectMonitoringTools(state)[name])

export const selectScopeNames =
  createSelector([selectMonitoringTools], (tools) => SCOPE_NAMES.filter((name) => tools[name]))

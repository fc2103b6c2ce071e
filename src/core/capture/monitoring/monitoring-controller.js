// Remembers the monitoring settings, and gives views their video. Nothing here writes media or configures the
// camera.

import { clampValue } from '#core/foundation/common/numbers.js'
import {
  BOOLEAN_SCHEMA, defineDictionary, defineInteger, defineNumber, defineObject, STRING_SCHEMA
} from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'

import { createMonitorOutputs } from './monitor-outputs.js'
import {
  monitoringSlice, NO_LUT_ID, selectMonitoredColour, selectMonitoringSettings, TOOL_NAMES, ZEBRA_IRE_RANGE
} from './monitoring-slice.js'

const FRACTION_SCHEMA = defineNumber(0, 1)
const SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({
    tools: defineObject(Object.fromEntries(TOOL_NAMES.map((name) => [name, BOOLEAN_SCHEMA]))),
    zebraIre: defineInteger(ZEBRA_IRE_RANGE.minimum, ZEBRA_IRE_RANGE.maximum),
    loupeTarget: defineObject({ x: FRACTION_SCHEMA, y: FRACTION_SCHEMA }),
    lutIdByColour: defineDictionary(STRING_SCHEMA)
  })
}

export function createMonitoringController ({
  store, cameraService, clock, graphics, logger, mediaStore, recordStore, notices
}) {
  const { loadState, updateState } = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'monitoring-settings',
    format: SETTINGS_FORMAT,
    selectValue: selectMonitoringSettings,
    createUpdateAction: monitoringSlice.actions.updateSettings
  })
  const getSettings = () => selectMonitoringSettings(store.getState())

  /** Applies to the camera's current colour. */
  const setActiveLut = (lutId) =>
    updateState({ lutIdByColour: { ...getSettings().lutIdByColour, [selectMonitoredColour(store.getState())]: lutId } })

  function handleLutError (error) {
    notices.reportError(error)
    setActiveLut(NO_LUT_ID)
  }

  const { dispose, subscribeOutput } =
    createMonitorOutputs({ store, cameraService, clock, graphics, logger, mediaStore, onLutError: handleLutError })

  return {
    dispose,
    subscribeOutput,
    initialize: loadState,
    setActiveLut,
    setToolEnabled: (name, isEnabled) => updateState({ tools: { ...getSettings().tools, [name]: isEnabled } }),
    setZebraIre: (ire) =>
      updateState({ zebraIre: clampValue(Math.round(ire), ZEBRA_IRE_RANGE.minimum, ZEBRA_IRE_RANGE.maximum) }),
    /** `x` and `y` run from 0 to 1 across the picture. */
    moveLoupe: ({ x, y }) => updateState({ loupeTarget: { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) } })
  }
}

// Remembers the monitoring settings, and gives views their video. Nothing here writes media or configures the
// camera.

import { POINT_SCHEMA } from '#core/capture/camera/camera-preferences.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import {
  BOOLEAN_SCHEMA, defineDictionary, defineInteger, defineObject, STRING_SCHEMA
} from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'

import { startFrameLoop } from './frame-loop.js'
import { createLutCache } from './lut-cache.js'
import { createMonitorOutputs } from './monitor-outputs.js'
import { createMonitorRenderer } from './monitor-renderer.js'
import {
  monitoringSlice, NO_LUT_ID, selectMonitoredColour, selectMonitoringSettings, TOOL_NAMES, ZEBRA_IRE_RANGE
} from './monitoring-slice.js'

const SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({
    tools: defineObject(Object.fromEntries(TOOL_NAMES.map((name) => [name, BOOLEAN_SCHEMA]))),
    zebraIre: defineInteger(ZEBRA_IRE_RANGE.minimum, ZEBRA_IRE_RANGE.maximum),
    loupeTarget: POINT_SCHEMA,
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
  const getColour = () => selectMonitoredColour(store.getState())
  const setLut = (colour, lutId) => updateState({ lutIdByColour: { ...getSettings().lutIdByColour, [colour]: lutId } })
  let engine = null

  function handleLutError (error, colour) {
    notices.reportError(error)
    setLut(colour, NO_LUT_ID)
  }

  async function loadEngine () {
    const skia = await graphics.loadSkia()
    if (engine) return engine
    const renderer = createMonitorRenderer(skia)
    const lutCache = createLutCache({ renderer, mediaStore, onError: handleLutError })
    return (engine = { renderer, lutCache, PictureView: skia.SkiaPictureView })
  }

  /** JPEG previews of this camera in the recording's own `colour`. Frames can follow `onUnavailable`. */
  const subscribeSignalFrames = (format, { onFrame, onUnavailable }) => startFrameLoop({
    clock,
    loadEngine,
    fps: format.fps,
    subscribeFrames: (listener) => cameraService.subscribeMonitorFrames(listener),
    renderFrame ({ renderer }, frame) {
      const [colour, capturedAtUs] = [getColour(), clock.getMonotonicUs()]
      onFrame({ colour, capturedAtUs, jpegBytes: renderer.encodeJpeg(frame, { ...format, colour }) })
    },
    onTimeout: onUnavailable,
    onError (error) {
      logger.warn('a preview frame was not encoded', error)
      onUnavailable()
    }
  })

  const { dispose, subscribeOutput } = createMonitorOutputs({ store, cameraService, clock, logger, loadEngine })

  return {
    dispose,
    subscribeOutput,
    subscribeSignalFrames,
    initialize: loadState,
    /** Applies to the camera's current colour. */
    setActiveLut: (lutId) => setLut(getColour(), lutId),
    setToolEnabled: (name, isEnabled) => updateState({ tools: { ...getSettings().tools, [name]: isEnabled } }),
    setZebraIre: (ire) =>
      updateState({ zebraIre: clampValue(Math.round(ire), ZEBRA_IRE_RANGE.minimum, ZEBRA_IRE_RANGE.maximum) }),
    /** `x` and `y` run from 0 to 1 across the picture. */
    moveLoupe: ({ x, y }) => updateState({ loupeTarget: { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) } })
  }
}

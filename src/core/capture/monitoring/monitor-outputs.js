// Renders the video and the scopes for the views that show them, outside the store. Skia loads, and the camera
// delivers frames, only while a view is subscribed. When frames stop or fail the views are cleared, so that a frozen
// frame never hides the live one.

import { startFrameLoop } from './frame-loop.js'
import { createLutCache } from './lut-cache.js'
import { createMonitorRenderer } from './monitor-renderer.js'
import {
  monitoringSlice, selectMonitoredColour, selectMonitoringProblem, selectMonitoringSettings, selectScopeNames
} from './monitoring-slice.js'

const MIN_SCOPES_INTERVAL_US = 90_000

export function createMonitorOutputs ({ store, cameraService, clock, graphics, logger, mediaStore, onLutError }) {
  const outputs = new Set()
  let engine = null
  let stopFrameLoop = null

  function setProblemCode (code) {
    if (selectMonitoringProblem(store.getState())?.code === code) return
    store.dispatch(monitoringSlice.actions.setProblem(code ? { code, params: {} } : null))
  }

  function clearOutputs (problemCode) {
    for (const { listener } of outputs) listener(null)
    setProblemCode(problemCode)
  }

  function handleError (error) {
    logger.warn('monitoring/failed', error)
    clearOutputs('monitoring/failed')
  }

  function renderFrame (frame) {
    const { renderer, lutCache, PictureView } = engine
    const state = store.getState()
    const options = { ...selectMonitoringSettings(state), colour: selectMonitoredColour(state) }
    const nowUs = clock.getMonotonicUs()
    for (const output of outputs) {
      if (nowUs < output.dueAtUs) continue
      if (output.kind === 'scopes') output.dueAtUs = nowUs + MIN_SCOPES_INTERVAL_US
      const images = output.kind === 'scopes'
        ? renderer.renderScopes({ frame, options, scopeNames: selectScopeNames(state) })
        : [renderer.renderVideo({ frame, options, lut: lutCache.getLut(state) })]
      const picture = renderer.recordImageRow(images, output)
      for (const image of images) image.dispose()
      output.listener({ picture, PictureView })
    }
    setProblemCode(undefined)
  }

  async function startRendering () {
    const skia = await graphics.loadSkia()
    if (outputs.size === 0 || stopFrameLoop) return
    if (!engine) {
      const renderer = createMonitorRenderer(skia)
      const lutCache = createLutCache({ renderer, mediaStore, onError: onLutError })
      engine = { renderer, lutCache, PictureView: skia.SkiaPictureView }
    }
    const onTimeout = () => clearOutputs('monitoring/no-frames')
    stopFrameLoop = startFrameLoop({ cameraService, clock, renderFrame, onTimeout, onError: handleError })
  }

  function stopRendering () {
    outputs.clear()
    stopFrameLoop?.()
    stopFrameLoop = null
    setProblemCode(undefined)
  }

  return {
    dispose: stopRendering,

    /**
     * @param {{ kind: 'video' | 'scopes', width: number, height: number, gap: number }} view Sizes are in dp.
     * @param {(result: { picture: object, PictureView: Function } | null) => void} listener Owns `picture`, an
     *   SkPicture for the component `PictureView`. Null means that there is nothing to show.
     */
    subscribeOutput (view, listener) {
      const output = { ...view, listener, dueAtUs: -Infinity }
      outputs.add(output)
      startRendering().catch(handleError)
      return () => { if (outputs.delete(output) && outputs.size === 0) stopRendering() }
    }
  }
}

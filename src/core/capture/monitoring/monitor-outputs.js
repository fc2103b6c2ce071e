// Renders the video and the scopes for the views that show them, outside the store. Skia loads, and a source delivers
// frames, only while a view is subscribed. When frames stop or fail the views are cleared, so that a frozen frame never
// hides the live one.

import { startFrameLoop } from './frame-loop.js'
import {
  monitoringSlice, selectMonitoredColour, selectMonitoringProblem, selectMonitoringSettings, selectScopeNames
} from './monitoring-slice.js'

const MIN_SCOPES_INTERVAL_US = 90_000

export function createMonitorOutputs ({ store, cameraService, clock, logger, loadEngine }) {
  /** `{ outputs, stopFrameLoop }` by the function that subscribes to their frames. */
  const groupsBySource = new Map()
  const subscribeCameraFrames = (listener) => cameraService.subscribeMonitorFrames(listener)

  // Only the local camera's failures go to the store. The view of a remote preview reports its own.
  function setProblemCode (source, code) {
    if (source !== subscribeCameraFrames || selectMonitoringProblem(store.getState())?.code === code) return
    store.dispatch(monitoringSlice.actions.setProblem(code ? { code, params: {} } : null))
  }

  function renderOutputs ({ renderer, lutCache, PictureView }, outputs, sourceFrame) {
    const state = store.getState()
    const colour = sourceFrame.colour ?? selectMonitoredColour(state)
    const settings = selectMonitoringSettings(state)
    const nowUs = clock.getMonotonicUs()
    const dueOutputs = [...outputs].filter(({ dueAtUs }) => nowUs >= dueAtUs)
    if (dueOutputs.length === 0) return

    renderer.openFrame(sourceFrame, (frame) => dueOutputs.forEach((output) => {
      const options = { ...settings, colour, tools: output.isThumbnail ? {} : settings.tools }
      if (output.kind === 'scopes') output.dueAtUs = nowUs + MIN_SCOPES_INTERVAL_US
      const images = output.kind === 'scopes'
        ? renderer.renderScopes({ frame, options, scopeNames: selectScopeNames(state) })
        : [renderer.renderVideo({ frame, options, lut: lutCache.getLut(state, colour) })]
      const picture = renderer.recordImageRow(images, output)
      for (const image of images) image.dispose()
      output.listener({ picture, PictureView })
    }))
  }

  function startGroup (source, { isThumbnail }) {
    const outputs = new Set()

    function clearOutputs (problemCode) {
      for (const { listener } of outputs) listener(null)
      setProblemCode(source, problemCode)
    }

    const stopFrameLoop = startFrameLoop({
      clock,
      loadEngine,
      subscribeFrames: source,
      getThreadShare: () => 0.5 / (isThumbnail ? 2 * groupsBySource.size : Math.min(2, groupsBySource.size)),
      renderFrame (engine, frame) {
        renderOutputs(engine, outputs, frame)
        setProblemCode(source, undefined)
      },
      onTimeout: () => clearOutputs('monitoring/no-frames'),
      onError (error) {
        logger.warn('monitoring/failed', error)
        clearOutputs('monitoring/failed')
      }
    })
    groupsBySource.set(source, { outputs, stopFrameLoop })
  }

  function stopGroup (source) {
    const { outputs, stopFrameLoop } = groupsBySource.get(source)
    groupsBySource.delete(source)
    outputs.clear()
    stopFrameLoop()
    setProblemCode(source, undefined)
  }

  return {
    dispose: () => [...groupsBySource.keys()].forEach(stopGroup),

    /**
     * @param {{ kind: 'video' | 'scopes', width: number, height: number, gap: number }} view Sizes are in dp.
     * @param {(listener: Function) => () => void} [view.source] Subscribes to `{ jpegBytes, colour }` frames, which
     *   replace those of this device's camera.
     * @param {boolean} [view.isThumbnail] It gets the LUT but no tool, and is the first to skip frames.
     * @param {(result: { picture: object, PictureView: Function } | null) => void} listener Owns `picture`, an
     *   SkPicture for the component `PictureView`. Null means that there is nothing to show.
     */
    subscribeOutput ({ source = subscribeCameraFrames, ...view }, listener) {
      if (!groupsBySource.has(source)) startGroup(source, view)
      const { outputs } = groupsBySource.get(source)
      const output = { ...view, listener, dueAtUs: -Infinity }
      outputs.add(output)
      return () => { if (outputs.delete(output) && outputs.size === 0) stopGroup(source) }
    }
  }
}

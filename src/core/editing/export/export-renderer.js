// Renders the file of an export, through any pause.

import { assertSpareBytes } from '#core/capture/recordings/recording-space.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { attributeProxyError } from '#core/editing/editor/proxy-errors.js'
import { estimateOutputBytes } from '#core/editing/render-plan/render-plan.js'
import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { listSourcePaths } from '#core/foundation/services/transcoder.js'

import { buildExportPlan, getExportFileName } from './export-plan.js'
import { selectExport } from './export-slice.js'
import { createStepRunner } from './export-steps.js'
import { createProgressEstimator } from './progress-estimator.js'

export const EXPORT_DIRECTORY = 'exports'
const CACHE_DIRECTORY = `${EXPORT_DIRECTORY}/cache`

/** Returns `renderFile({ composition, options, signal })`, which resolves to `{ path, fileName, sizeBytes }`. */
export function createExportRenderer ({
  store, clock, logger, mediaStore, system, transcoder, prepareAudioPlan, selectLockedPaths, createPartCache,
  updateExport
}) {
  const getExport = () => selectExport(store.getState())
  const steps = createStepRunner({ store, clock, system, onPause: handlePause })
  let estimator = null

  function updateIfChanged (changes) {
    if (Object.entries(changes).some(([key, value]) => getExport()[key] !== value)) updateExport(changes)
  }

  function handlePause (pauseReason) {
    estimator?.markPaused()
    updateIfChanged({ pauseReason })
  }

  function handleProgress (fraction) {
    if (!steps.getPauseReason()) updateIfChanged({ ...estimator.addProgress(fraction), pauseReason: null })
  }

  /** Working files are plaintext, so a pause with locked sources ends the attempt. The next one reads `partCache`. */
  async function writeFile (options) {
    const { plan, outputPath, signal } = options
    const sourcePaths = listSourcePaths(plan)
    const isLocked = () => sourcePaths.some((path) => selectLockedPaths(store.getState()).has(path))
    const attempt = new AbortController()
    const subscriptions = [
      subscribeAbort(signal, () => attempt.abort()),
      store.subscribe(() => getExport().pauseReason && isLocked() && attempt.abort())
    ]
    updateIfChanged({ pauseReason: null })
    try {
      const { runStep } = steps
      return await transcoder.exportVideo({ ...options, signal: attempt.signal, runStep, onProgress: handleProgress })
    } catch (error) {
      if (signal.aborted || !attempt.signal.aborted) throw error
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe()
    }
    await mediaStore.remove(outputPath)
    handlePause('locked')
    await steps.waitUntil(() => !isLocked(), signal)
    return writeFile(options)
  }

  return async function renderFile ({ composition, options, signal }) {
    const { id, takes } = composition
    const plan = buildExportPlan(takes, options)
    if (plan.durationUs === 0) throw new AppError('export/no-video', `composition ${id} has durationUs 0`)
    await mediaStore.remove(EXPORT_DIRECTORY)
    const assertSpace = (extraBytes) =>
      assertSpareBytes({ store, mediaStore }, estimateOutputBytes(plan) + extraBytes, 'export/no-space')
    await assertSpace(0)
    if (selectIsRecording(store.getState())) {
      throw new AppError('export/recording', `composition ${id} cannot start to render during a recording`)
    }

    const fileName = getExportFileName(composition, options)
    const path = `${EXPORT_DIRECTORY}/${fileName}`
    try {
      const audio = await steps.runStep((signal) => prepareAudioPlan(plan.audio, { signal }), signal)
      const partCache = createPartCache({ sourcePaths: listSourcePaths(plan), directory: CACHE_DIRECTORY, assertSpace })
      estimator = createProgressEstimator(clock)
      const { copiedFrameCount } = await writeFile({ plan: { ...plan, audio }, outputPath: path, partCache, signal })
      await mediaStore.remove(CACHE_DIRECTORY)
      const frameCount = plan.video?.frameCount ?? 0
      const copiedFramesPct = Math.round(100 * copiedFrameCount / Math.max(1, frameCount))
      logger.info('export rendered', { frameCount, copiedFramesPct })
    } catch (error) {
      throw attributeProxyError(error, { clips: takes.flatMap(({ clips }) => clips) })
    }
    return { path, fileName, sizeBytes: await mediaStore.getSizeBytes(path) }
  }
}

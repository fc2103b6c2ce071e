// Renders the file of an export, through any pause.

import { assertSpareBytes } from '#core/capture/recordings/recording-space.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { listUnmeasuredClips } from '#core/editing/audio-alignment/reference-clips.js'
import { attributeProxyError } from '#core/editing/editor/proxy-errors.js'
import { estimateOutputBytes } from '#core/editing/render-plan/render-plan.js'
import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { listProxyPaths } from '#core/library/takes/take.js'

import { buildExportPlan, getExportFileName } from './export-plan.js'
import { selectExport } from './export-slice.js'
import { createStepRunner } from './export-steps.js'
import { createProgressEstimator } from './progress-estimator.js'

export const EXPORT_DIRECTORY = 'exports'
const CACHE_DIRECTORY = `${EXPORT_DIRECTORY}/cache`

const listTakePaths = (takes) => listProxyPaths(takes.flatMap(({ clips }) => clips))

export function createExportRenderer ({
  store, clock, logger, mediaStore, system, transcoder, prepareAudioPlan, measureAudioDelays, selectLockedPaths,
  assertUnlocked, createPartCache, updateExport
}) {
  const getExport = () => selectExport(store.getState())
  const isLocked = (paths) => paths.some((path) => selectLockedPaths(store.getState()).has(path))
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

  /**
   * Runs `task(signal)`, and runs it again after the unlock if it fails while `paths` are locked. Working files are
   * plaintext, so a pause with locked `paths` aborts it.
   */
  async function runWhileUnlocked (task, { paths, signal }) {
    while (true) {
      const attempt = new AbortController()
      const subscriptions = [
        subscribeAbort(signal, () => attempt.abort()),
        store.subscribe(() => getExport().pauseReason && isLocked(paths) && attempt.abort())
      ]
      try {
        return await task(attempt.signal)
      } catch (error) {
        if (signal.aborted || !(attempt.signal.aborted || isLocked(paths))) throw error
      } finally {
        for (const unsubscribe of subscriptions) unsubscribe()
      }
      handlePause('locked')
      await steps.waitUntil(() => !isLocked(paths), signal)
      updateIfChanged({ pauseReason: null })
    }
  }

  /** Runs a step that precedes the first progress report, which otherwise ends a pause. */
  async function runPreparation (step, options) {
    const result = await runWhileUnlocked((signal) => steps.runStep(step, signal), options)
    updateIfChanged({ pauseReason: null })
    return result
  }

  /** Rejects if an export of `takes` cannot start, and measures their Bluetooth delays, which change the edit. */
  async function prepareTakes (takes, { signal }) {
    const paths = listTakePaths(takes)
    if (selectIsRecording(store.getState())) {
      throw new AppError('export/recording', 'an export cannot start during a recording')
    }
    assertUnlocked(paths)
    for (const { id } of takes.filter((take) => listUnmeasuredClips(take).length > 0)) {
      await runPreparation((signal) => measureAudioDelays(id, signal), { paths, signal }).catch((error) => {
        if (signal.aborted) throw error
        logger.warn(`the audio delays of take ${id} are unknown`, error)
      })
    }
  }

  /** Resolves to `{ path, fileName, sizeBytes }`. */
  async function renderFile ({ composition, options, signal }) {
    const { id, takes } = composition
    const plan = buildExportPlan(takes, options)
    if (plan.durationUs === 0) throw new AppError('export/no-video', `composition ${id} has durationUs 0`)
    await mediaStore.remove(EXPORT_DIRECTORY)
    const assertSpace = (extraBytes) =>
      assertSpareBytes({ store, mediaStore }, estimateOutputBytes(plan) + extraBytes, 'export/no-space')
    await assertSpace(0)

    const fileName = getExportFileName(composition, options)
    const outputPath = `${EXPORT_DIRECTORY}/${fileName}`
    const paths = listTakePaths(takes)
    try {
      const audio = await runPreparation((signal) => prepareAudioPlan(plan.audio, { signal }), { paths, signal })
      const partCache = createPartCache({ sourcePaths: paths, directory: CACHE_DIRECTORY, assertSpace })
      const writeFile = (signal) => transcoder.exportVideo({
        plan: { ...plan, audio }, outputPath, partCache, signal, runStep: steps.runStep, onProgress: handleProgress
      }).catch(async (error) => {
        await removeWorkingFile({ logger, mediaStore }, outputPath)
        throw error
      })
      estimator = createProgressEstimator(clock)
      const { copiedFrameCount } = await runWhileUnlocked(writeFile, { paths, signal })
      await mediaStore.remove(CACHE_DIRECTORY)
      const frameCount = plan.video?.frameCount ?? 0
      const copiedFramesPct = Math.round(100 * copiedFrameCount / Math.max(1, frameCount))
      logger.info('export rendered', { frameCount, copiedFramesPct })
    } catch (error) {
      throw attributeProxyError(error, { clips: takes.flatMap(({ clips }) => clips) })
    }
    return { path: outputPath, fileName, sizeBytes: await mediaStore.getSizeBytes(outputPath) }
  }

  return { prepareTakes, renderFile }
}

// Renders a take or a project, and hands the file to the photo library, Files and the share sheet. It is temporary:
// it is removed after a failure, when a saved export is closed or any is discarded, and at the next start. Proxies and
// edits are never touched.

import { assertSpareBytes } from '#core/capture/recordings/recording-space.js'
import { logError, serializeError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { selectComposition } from '#core/library/projects/projects-slice.js'
import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { listJoinedCoverageGaps } from '#core/library/takes/take-coverage.js'

import { isWholeExport } from './export-plan.js'
import { createExportRenderer, EXPORT_DIRECTORY } from './export-renderer.js'
import { exportSlice, selectExport, selectIsExportBusy, selectOrphanedExportStatus } from './export-slice.js'

/**
 * @param {object} options.takeWriter The writer of a take's `export` part.
 * @param {(path: string) => boolean} options.isAutoSaveAllowed Whether a new file may go to the photo library.
 */
export function createExportController ({
  store, clock, documentPicker, logger, mediaStore, photoLibrary, shareSheet, system, transcoder, notices, takeWriter,
  projects, setRender, isAutoSaveAllowed, prepareAudioPlan, measureAudioDelays, selectLockedPaths, assertUnlocked,
  createPartCache
}) {
  const getExport = () => selectExport(store.getState())
  const isBusy = () => selectIsExportBusy(store.getState())
  const updateExport = (changes) => store.dispatch(exportSlice.actions.updateExport(changes))
  const removeOutput = () => removeWorkingFile({ logger, mediaStore }, EXPORT_DIRECTORY)
  const { prepareTakes, renderFile } = createExportRenderer({
    store,
    clock,
    logger,
    mediaStore,
    system,
    transcoder,
    prepareAudioPlan,
    measureAudioDelays,
    selectLockedPaths,
    assertUnlocked,
    createPartCache,
    updateExport
  })
  let abortController = null

  function resetExport (changes) {
    store.dispatch(exportSlice.actions.resetExport(changes))
    setRender(null)
  }

  function showProblem (status, error) {
    logError(logger, 'export failed', error)
    updateExport({ status, pauseReason: null, problem: serializeError(error, 'transcoder/failed') })
  }

  // `sendFile` resolves to the state that records where the file now is.
  async function deliverFile (sendFile) {
    const { status, takeId, options, file, signature } = getExport()
    if (status !== 'finished') return
    updateExport({ status: 'delivering', problem: null, isConfirmingDiscard: false })
    try {
      const changes = await sendFile({ path: file.path, fileName: file.fileName })
      const composition = selectComposition(store.getState(), takeId)
      if (changes && composition && isWholeExport(composition.takes, options)) {
        const writer = composition.project ? projects : takeWriter
        await writer.markExported(takeId, { exportedAt: getIsoDate(clock), signature })
      }
      updateExport({ ...changes, status: 'finished' })
    } catch (error) {
      showProblem('finished', error)
    }
  }

  const saveToPhotoLibrary = () => deliverFile(async ({ path }) => {
    await assertSpareBytes({ store, mediaStore }, getExport().file.sizeBytes)
    await photoLibrary.saveMedia({ path, type: 'video' })
    return { isInPhotoLibrary: true }
  })

  const cancelExport = () => abortController?.abort()

  async function discardExport () {
    if (isBusy()) return
    resetExport()
    await removeOutput()
  }

  /** A second request for the running export needs no message. */
  function refuseExport (takeId) {
    if (takeId !== getExport().takeId) notices.showNotice('export/busy')
  }

  // Cancelling changes the status, so a running export is discarded by the second call.
  const unsubscribe = subscribeToSelector(store, selectOrphanedExportStatus, (status) => {
    if (status === 'rendering') cancelExport()
    else if (status) discardExport()
  })

  return {
    initialize: removeOutput,
    dispose () {
      unsubscribe()
      cancelExport()
    },
    cancelExport,
    discardExport,
    keepExport: () => { updateExport({ isConfirmingDiscard: false }) },
    saveToPhotoLibrary,
    saveToFiles: () =>
      deliverFile(async (file) => (await documentPicker.saveFile(file)).isSaved && { isInFiles: true }),
    shareExport: () => deliverFile(async (file) => { await shareSheet.shareFile(file) }),

    /** `takeId` may be a project's id, here and in `startExport`. `options.range` is the Editor's selection. */
    openOptions (takeId, options) {
      if (isBusy()) return refuseExport(takeId)
      resetExport({ status: 'choosing', takeId, options })
      return removeOutput()
    },

    /** @param {import('./export-plan.js').ExportOptions} [options] */
    async startExport (takeId, options = {}) {
      if (isBusy()) return refuseExport(takeId)
      abortController = new AbortController()
      resetExport({ status: 'rendering', takeId, options })
      const { cropPositions } = options
      if (cropPositions) store.dispatch(exportSlice.actions.setCropPositions({ id: takeId, cropPositions }))
      try {
        const sourceTakes = selectComposition(store.getState(), takeId).takes
        updateExport({ sourceTakeIds: sourceTakes.map(({ id }) => id) })
        await prepareTakes(sourceTakes, { signal: abortController.signal })
        const composition = selectComposition(store.getState(), takeId)
        const { takes } = composition
        updateExport({ signature: computeJoinedSignature(takes), gaps: listJoinedCoverageGaps(takes) })
        const file = await renderFile({ composition, options, signal: abortController.signal })
        setRender({ takeIds: takes.map(({ id }) => id), file })
        updateExport({ status: 'finished', fraction: 1, pauseReason: null })
        if (options.shape !== 'audio' && isAutoSaveAllowed(file.path)) await saveToPhotoLibrary()
      } catch (error) {
        await removeOutput()
        showProblem('failed', error)
      }
    },

    /** A file that is saved nowhere is kept until `discardExport`. */
    async closeExport () {
      const { status, isInPhotoLibrary, isInFiles } = getExport()
      if (status === 'finished' && !isInPhotoLibrary && !isInFiles) updateExport({ isConfirmingDiscard: true })
      else await discardExport()
    }
  }
}

// Renders a take or a project, and hands the file to the photo library, Files and the share sheet. It is temporary:
// it is removed after a failure, when a saved export is closed or any is discarded, and at the next start. Proxies and
// edits are never touched.

import { assertSpareBytes } from '#core/capture/recordings/recording-space.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { listUnmeasuredClips } from '#core/editing/audio-alignment/reference-clips.js'
import { selectJoinedPlan } from '#core/editing/editor/editor-selectors.js'
import { attributeProxyError } from '#core/editing/editor/proxy-errors.js'
import { estimateOutputBytes } from '#core/editing/render-plan/render-plan.js'
import { AppError, logError, serializeError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { selectComposition } from '#core/library/projects/projects-slice.js'
import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { listCoverageGaps } from '#core/library/takes/take-coverage.js'

import { exportSlice, selectExport, selectIsExportBusy } from './export-slice.js'

const EXPORT_DIRECTORY = 'exports'

/**
 * @param {object} options.takeWriter The writer of a take's `export` part.
 * @param {(path: string) => boolean} options.isAutoSaveAllowed Whether a new file may go to the photo library.
 */
export function createExportController ({
  store, clock, documentPicker, logger, mediaStore, photoLibrary, shareSheet, transcoder, notices, takeWriter,
  projects, setRender, isAutoSaveAllowed, prepareAudioPlan, correctAudioDelays
}) {
  const getExport = () => selectExport(store.getState())
  const isBusy = () => selectIsExportBusy(store.getState())
  const updateExport = (changes) => store.dispatch(exportSlice.actions.updateExport(changes))
  const removeOutput = () => mediaStore.remove(EXPORT_DIRECTORY).catch(notices.reportError)
  let abortController = null

  function resetExport (changes) {
    store.dispatch(exportSlice.actions.resetExport(changes))
    setRender(null)
  }

  function showProblem (status, error) {
    logError(logger, 'export failed', error)
    updateExport({ status, problem: serializeError(error, 'transcoder/failed') })
  }

  function handleProgress (exactFraction) {
    const fraction = Math.floor(exactFraction * 100) / 100
    if (fraction > getExport().fraction) updateExport({ fraction })
  }

  function assertNotRecording (id) {
    if (!selectIsRecording(store.getState())) return
    throw new AppError('export/recording', `composition ${id} cannot render during a recording`)
  }

  /** Resolves to the rendered file. A recording needs the encoder, so its start aborts the render. */
  async function renderComposition ({ id, project, takes }, signal) {
    const plan = selectJoinedPlan(takes)
    if (plan.video.frameCount === 0) throw new AppError('export/no-video', `composition ${id} has frameCount 0`)
    await mediaStore.remove(EXPORT_DIRECTORY)
    await assertSpareBytes({ store, mediaStore }, estimateOutputBytes(plan), 'export/no-space')
    assertNotRecording(id)

    const fileName = project ? `Tallycut-Project-${id.slice(0, 8)}.mp4` : `Tallycut-Take-${takes[0].number}.mp4`
    const path = `${EXPORT_DIRECTORY}/${fileName}`
    const unsubscribe = subscribeToSelector(store, selectIsRecording, cancelExport)
    try {
      const audio = await prepareAudioPlan(plan.audio, { signal })
      await transcoder.exportVideo({ plan: { ...plan, audio }, outputPath: path, signal, onProgress: handleProgress })
    } catch (error) {
      assertNotRecording(id)
      throw attributeProxyError(error, { clips: takes.flatMap(({ clips }) => clips) })
    } finally {
      unsubscribe()
    }
    return { path, fileName, sizeBytes: await mediaStore.getSizeBytes(path) }
  }

  // `sendFile` resolves to the state that records where the file now is.
  async function deliverFile (sendFile) {
    const { status, takeId, file, signature } = getExport()
    if (status !== 'finished') return
    updateExport({ status: 'delivering', problem: null, isConfirmingDiscard: false })
    try {
      const changes = await sendFile({ path: file.path, fileName: file.fileName })
      const writer = selectComposition(store.getState(), takeId)?.project ? projects : takeWriter
      if (changes) await writer.markExported(takeId, { exportedAt: getIsoDate(clock), signature })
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

  return {
    initialize: removeOutput,
    dispose: cancelExport,
    cancelExport,
    discardExport,
    keepExport: () => { updateExport({ isConfirmingDiscard: false }) },
    saveToPhotoLibrary,
    saveToFiles: () =>
      deliverFile(async (file) => (await documentPicker.saveFile(file)).isSaved && { isInFiles: true }),
    shareExport: () => deliverFile(async (file) => { await shareSheet.shareFile(file) }),

    async startExport (takeId) {
      if (isBusy()) return
      abortController = new AbortController()
      resetExport({ status: 'rendering', takeId })
      try {
        for (const take of selectComposition(store.getState(), takeId).takes) {
          if (listUnmeasuredClips(take).length > 0) await correctAudioDelays(take.id, { signal: abortController.signal })
        }
        const composition = selectComposition(store.getState(), takeId)
        const { takes } = composition
        updateExport({ signature: computeJoinedSignature(takes), gaps: takes.flatMap(listCoverageGaps) })
        const file = await renderComposition(composition, abortController.signal)
        setRender({ takeIds: takes.map(({ id }) => id), file })
        updateExport({ status: 'finished', fraction: 1 })
        if (isAutoSaveAllowed(file.path)) await saveToPhotoLibrary()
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

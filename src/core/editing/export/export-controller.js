// Renders a take and hands the file to the photo library, Files and the share sheet. The rendered file is temporary:
// it is removed after a failure, when the export is closed, and at the next start. Proxies and edits are never touched.

import { AppError, logError, serializeError } from '#core/foundation/common/app-error.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectIsTakeInVault } from '#core/library/vault/vault-items.js'

import { exportSlice, selectExport, selectIsExportBusy } from './export-slice.js'
import { EXPORT_DIRECTORY, renderTake } from './render-take.js'

export function createExportController ({ store, services, notices, takes }) {
  const { clock, documentPicker, logger, mediaStore, photoLibrary, shareSheet } = services
  const getExport = () => selectExport(store.getState())
  const isBusy = () => selectIsExportBusy(store.getState())
  const isInVault = () => selectIsTakeInVault(store.getState(), getExport().takeId)
  const updateExport = (changes) => store.dispatch(exportSlice.actions.updateExport(changes))
  const removeOutput = () => mediaStore.remove(EXPORT_DIRECTORY).catch(notices.reportError)
  let abortController = null

  function showProblem (status, error) {
    logError(logger, 'export failed', error)
    updateExport({ status, problem: serializeError(error, 'transcoder/failed') })
  }

  function handleProgress (exactFraction) {
    const fraction = Math.floor(exactFraction * 100) / 100
    if (fraction > getExport().fraction) updateExport({ fraction })
  }

  // `sendFile` resolves to the state that records where the file now is.
  async function deliverFile (sendFile) {
    const { status, takeId, file } = getExport()
    if (status !== 'finished') return
    updateExport({ status: 'delivering', problem: null })
    try {
      const changes = await sendFile({ path: file.path, fileName: file.fileName })
      if (changes) await takes.writers.export.markExported(takeId, getIsoDate(clock))
      updateExport({ ...changes, status: 'finished' })
    } catch (error) {
      showProblem('finished', error)
    }
  }

  const saveToPhotoLibrary = () => deliverFile(async ({ path }) => {
    if (isInVault()) throw new AppError('vault/no-photo-library', `take ${getExport().takeId} is in the vault`)
    await photoLibrary.saveMedia({ path, type: 'video' })
    return { isInPhotoLibrary: true }
  })

  const cancelExport = () => abortController?.abort()

  return {
    initialize: removeOutput,
    dispose: cancelExport,
    cancelExport,
    saveToPhotoLibrary,
    saveToFiles: () =>
      deliverFile(async (file) => (await documentPicker.saveFile(file)).isSaved && { isInFiles: true }),
    shareExport: () => deliverFile(async (file) => { await shareSheet.shareFile(file) }),

    async startExport (takeId) {
      if (isBusy()) return
      abortController = new AbortController()
      store.dispatch(exportSlice.actions.resetExport({ status: 'rendering', takeId }))
      try {
        const take = selectTakeById(store.getState(), takeId)
        const file = await renderTake({ store, services, take, abortController, onProgress: handleProgress })
        updateExport({ status: 'finished', fraction: 1, file })
      } catch (error) {
        await removeOutput()
        showProblem('failed', error)
      }
      if (!isInVault()) await saveToPhotoLibrary()
    },

    async closeExport () {
      if (isBusy()) return
      store.dispatch(exportSlice.actions.resetExport())
      await removeOutput()
    }
  }
}

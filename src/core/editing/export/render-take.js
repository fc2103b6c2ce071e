// Runs a take's render plan into a file. An export that cannot fit is refused before it starts, and one that would
// compete with a recording for the encoder is aborted.

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { attributeProxyError } from '#core/editing/editor/proxy-errors.js'
import { estimateOutputBytes } from '#core/editing/render-plan/render-plan.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

export const EXPORT_DIRECTORY = 'exports'

/** @returns {Promise<{ path: string, fileName: string, sizeBytes: number }>} */
export async function renderTake ({ store, services: { mediaStore, transcoder }, take, abortController, onProgress }) {
  const plan = selectRenderPlan(take)
  if (plan.video.frameCount === 0) throw new AppError('export/no-video', `take ${take.id} has frameCount 0`)

  await mediaStore.remove(EXPORT_DIRECTORY)
  const params = { requiredBytes: estimateOutputBytes(plan), freeBytes: await mediaStore.freeBytes() }
  if (params.requiredBytes > params.freeBytes) {
    const message = `requiredBytes ${params.requiredBytes} exceeds freeBytes ${params.freeBytes}`
    throw new AppError('export/no-space', message, { params })
  }

  const createRecordingError = () =>
    new AppError('export/recording', `take ${take.id} cannot render during a recording`)
  if (selectIsRecording(store.getState())) throw createRecordingError()
  const unsubscribe = subscribeToSelector(store, selectIsRecording, () => abortController.abort())

  const fileName = `Tallycut-Take-${take.number}.mp4`
  const path = `${EXPORT_DIRECTORY}/${fileName}`
  try {
    await transcoder.exportVideo({ plan, outputPath: path, signal: abortController.signal, onProgress })
  } catch (error) {
    throw selectIsRecording(store.getState()) ? createRecordingError() : attributeProxyError(error, take)
  } finally {
    unsubscribe()
  }
  return { path, fileName, sizeBytes: await mediaStore.getSizeBytes(path) }
}

import { recordingsSlice } from '#core/capture/recordings/recordings-slice.js'
import { selectExport } from '#core/editing/export/export-slice.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

export const TAKE = buildReadyTake({ number: 3, edits: [{ type: 'reswitch', startFrame: 50, endFrame: 100, slot: 2 }] })

export const failTranscoder = (error) => ({ services }) => services.transcoder.setError('exportVideo', error)
export const setRecording = (active) => ({ store }) => store.dispatch(recordingsSlice.actions.setActive(active))

export async function createExportRig (take = TAKE) {
  const rig = await createEditorRig(take)
  const { mediaStore } = rig.services
  for (const { proxyPath } of take.clips) await mediaStore.put(proxyPath, Uint8Array.of(1))
  return {
    ...rig,
    getExport: () => selectExport(rig.store.getState()),
    runExport: (options) => rig.time.advanceUntilSettled(rig.exporter.startExport(take.id, options)),
    countFiles: async (directory) => (await mediaStore.list(directory)).length
  }
}

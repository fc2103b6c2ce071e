// Closes the record of a clip that has ended: its file gets an index and its final size, or is left to recovery.

export function createClipFinalizer ({
  logger, transcoder, notices, library, recoverRecordings, onRecordingComplete
}) {
  async function completeRecording ({ recording, result: { durationUs } }) {
    await transcoder.indexRecording(recording.path)
    const fileFields = await library.measureVideo(recording)
    const liveProxy = library.getRecording(recording.id).proxy
    await library.updateRecording(recording.id, {
      status: 'complete',
      durationMs: durationUs / 1000,
      ...fileFields,
      proxy: liveProxy ? await library.finalizeProxy(liveProxy) : null
    })
    onRecordingComplete(recording.id)
  }

  async function finalizeRecording (clip) {
    const { recording, result } = clip
    if (!result?.isProxyComplete) await library.closeLiveProxy(recording.id)
    if (result) {
      await completeRecording(clip).catch((error) => logger.warn(`path ${recording.path} needs recovery`, error))
    }
    if (library.getRecording(recording.id)?.status === 'recording') {
      await library.updateRecording(recording.id, { status: 'unrecovered' })
      await recoverRecordings()
    }
  }

  return {
    /** Completes an ended clip's record, or recovers its file if the camera gave no `result`. Never rejects. */
    finalizeClip: (clip) => finalizeRecording(clip).catch(notices.reportError)
  }
}

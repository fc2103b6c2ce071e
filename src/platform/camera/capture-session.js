// vision-camera's session, and the order in which it can be changed safely.
//
// On iOS an output that enters a second session aborts the app, so one session serves the process. On Android a session
// ends when the user closes its activity, so each opening and each restart makes a new one.

import { waitForDelay } from '#core/foundation/common/timers.js'

// AVFoundation attaches outputs after `configure` has resolved and does not report when it is done. A start that
// overlaps the attachment can abort the app. The delay is an estimate.
const IOS_OUTPUT_ATTACHMENT_DELAY_MS = 200

/** `subscribeSession(session)` is called for each session that is put to use, and returns its unsubscribe function. */
export function createCaptureSession ({ cameraFactory, platform, clock, subscribeSession }) {
  let session = null
  let attachedOutputs = []
  let unsubscribeSession = null

  const areAttached = (outputs) =>
    outputs.length === attachedOutputs.length && outputs.every((output) => attachedOutputs.includes(output))

  return {
    /** Makes `connection` the session's only one, and runs the session. */
    async runConnection (connection) {
      session ??= await cameraFactory.createCameraSession(false)
      unsubscribeSession ??= subscribeSession(session)
      const outputs = connection.outputs.map(({ output }) => output)
      const mustStop = platform === 'ios' && !areAttached(outputs)
      attachedOutputs = []
      if (mustStop) await session.stop()
      await session.configure([connection])
      attachedOutputs = outputs
      if (mustStop) await waitForDelay(clock, IOS_OUTPUT_ATTACHMENT_DELAY_MS)
      await session.start()
    },

    async stop () {
      unsubscribeSession?.()
      unsubscribeSession = null
      await session?.stop()
      if (platform === 'ios') return
      session?.dispose()
      session = null
    }
  }
}

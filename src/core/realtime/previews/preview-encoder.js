// This camera's preview frames. The system's JPEG encoders convert HLG and Log in their own ways, so those colours are
// encoded from the monitor frames instead: the host then has the signal that this phone's own look and scopes read.
// Where there are no monitor frames, as in the background, the system's frames are sent as SDR.

import { selectMonitoredColour } from '#core/capture/monitoring/monitoring-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'

/** `onFrame` receives `{ jpegBytes, capturedAtUs, colour }`. */
export function createPreviewEncoder ({ store, cameraService, subscribeSignalFrames, onFrame }) {
  const signalStream = createDisposer()
  let stopSystemStream = null
  let streamKey = null

  function setSystemFormat (format) {
    stopSystemStream?.()
    stopSystemStream =
      format && cameraService.subscribePreviewFrames(format, (frame) => onFrame({ ...frame, colour: 'SDR' }))
  }

  return {
    /** Null stops the frames. A change of the camera's colour takes effect at the next call. */
    setFormat (format) {
      const isSdr = selectMonitoredColour(store.getState()) === 'SDR'
      const key = JSON.stringify([format, isSdr])
      if (key === streamKey) return
      streamKey = key
      signalStream.dispose()
      setSystemFormat(isSdr ? format : null)
      if (isSdr || !format) return
      signalStream.add(subscribeSignalFrames(format, {
        onUnavailable: () => setSystemFormat(format),
        onFrame (frame) {
          setSystemFormat(null)
          onFrame(frame)
        }
      }))
    }
  }
}

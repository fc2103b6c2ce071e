// The parts of the `camera` service that deliver pictures and sound.

import { useCallback } from 'react'
import { View } from 'react-native'

const CANVAS_STYLE = 'position: absolute; width: 100%; height: 100%; object-fit: contain'

export function createCameraOutputs ({ addOutput, maxLiveFps }) {
  // The worker draws on the canvas, so the viewfinder costs the page's thread nothing.
  function Preview ({ style }) {
    const attachCanvas = useCallback((element) => {
      const canvas = element.appendChild(document.createElement('canvas'))
      canvas.style.cssText = CANVAS_STYLE
      const removeOutput = addOutput({ kind: 'view', fps: maxLiveFps, canvas: canvas.transferControlToOffscreen() })
      return () => {
        removeOutput()
        canvas.remove()
      }
    }, [])

    return <View style={style}><div ref={attachCanvas} /></View>
  }

  function subscribeMonitorFrames (listener) {
    const deliverBitmap = (bitmap) => new Promise((resolve) => listener({
      nativeBuffer: bitmap,
      width: bitmap.width,
      height: bitmap.height,
      rotationDegrees: 0,
      release: () => resolve(bitmap.close())
    }))
    return addOutput({ kind: 'monitor', fps: maxLiveFps }, deliverBitmap, (bitmap) => bitmap.close())
  }

  return {
    Preview,
    subscribeMonitorFrames,
    subscribePreviewFrames: (options, listener) =>
      addOutput({ ...options, kind: 'preview', fps: Math.min(options.fps, maxLiveFps) }, listener),
    subscribeAudioLevel: (listener) => addOutput({ kind: 'level' }, listener),
    subscribeAudioSamples: (listener) => addOutput({ kind: 'samples' }, listener)
  }
}

import { useIsFocused } from '@react-navigation/native'
import { memo, useLayoutEffect, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasLut, selectIsVideoProcessed } from '#core/capture/monitoring/monitoring-slice.js'
import { isOverheated } from '#core/device/device-status/device-status-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { MonitorCanvas } from '#views/components/monitoring/monitor-canvas.jsx'
import { useIsCapabilityMissing } from '#views/hooks/use-is-capability-missing.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { usePreviewSource } from '#views/hooks/use-preview-source.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'

import { fitSize, getAspectRatio } from './video-geometry.js'

// The number of earlier frames that stay mounted under a new one, and are visible while it is decoded.
const RETAINED_FRAME_COUNT = 2

/** One camera's live picture, fitted, with the look of its colour. A frame renders this component only. */
export function PreviewImage ({ camera, size = 'small' }) {
  const { previews } = useControllers()
  const { crypto } = useServices()
  const isFocused = useIsFocused()
  const [frames, setFrames] = useState([])
  const [isLive, setIsLive] = useState(false)
  const [colour, setColour] = useState('SDR')
  const { deviceId } = camera
  const isProcessed = useSelector((state) =>
    size === 'large' ? selectIsVideoProcessed(state, colour) : colour !== 'SDR' && selectHasLut(state, colour))

  // Before the first paint, so that a cut shows the tile's frame at once.
  useLayoutEffect(() => {
    if (!isFocused) return

    function handleFrame (frame) {
      setColour(frame.colour)
      const source = { uri: `data:image/jpeg;base64,${crypto.encodeBase64(frame.jpegBytes)}` }
      setFrames((previous) =>
        [...previous.slice(-RETAINED_FRAME_COUNT), { key: (previous.at(-1)?.key ?? 0) + 1, source }])
    }

    return previews.subscribeFrames({ deviceId, size, onFrame: handleFrame, onLiveChange: setIsLive })
  }, [crypto, deviceId, isFocused, previews, size])

  return (
    <View style={StyleSheet.absoluteFill}>
      {frames.map(({ key, source }) => (
        <Image key={key} source={source} resizeMode='contain' fadeDuration={0} style={StyleSheet.absoluteFill} />
      ))}
      {isProcessed && <ProcessedVideo camera={camera} isThumbnail={size !== 'large'} />}
      {(!isLive || camera.state === 'stopped') && <StaleOverlay camera={camera} size={size} />}
    </View>
  )
}

/** A camera on the Lead's stage, where the Lead's own picture shows from behind. */
export function StageVideo (props) {
  if (!props.camera.isLocal) return <PreviewImage {...props} />
  return props.camera.state === 'stopped' && <StaleOverlay {...props} />
}

const ProcessedVideo = memo(function ProcessedVideo ({ camera, isThumbnail }) {
  const styles = useStyles()
  const source = usePreviewSource(camera.deviceId)
  const [bounds, handleLayout] = useLayoutSize()

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]} onLayout={handleLayout}>
      <MonitorCanvas
        kind='video'
        label={`Monitored picture of camera ${camera.slot}`}
        source={source}
        isThumbnail={isThumbnail}
        {...fitSize(bounds, getAspectRatio(camera))}
      />
    </View>
  )
})

function StaleOverlay ({ camera, size }) {
  const styles = useStyles()
  const isLeadOverheated =
    useSelector((state) => selectCameras(state).some((other) => other.isLocal && isOverheated(other)))
  const staleText = isLeadOverheated || isOverheated(camera) ? 'Too hot' : 'Not live'
  const connectedText = useIsCapabilityMissing(camera, 'previews') ? 'Needs update' : staleText
  const stateTexts = { stopped: size === 'small' ? 'NOT REC' : 'NOT RECORDING', unknown: 'Lost' }

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred, styles.overlay]}>
      <AppText variant='caption' color='warning' maxFontSizeMultiplier={1} style={styles.text}>
        {camera.reason === 'left' ? 'Left' : stateTexts[camera.state] ?? connectedText}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
  overlay: { backgroundColor: colors.surfaceOverlay }
}))

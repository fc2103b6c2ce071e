import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isOverheated } from '#core/device/device-status/device-status-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { useIsCapabilityMissing } from '#views/hooks/use-is-capability-missing.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'

// Each frame is drawn over its predecessors, which cover the time that it takes to decode.
const RETAINED_FRAME_COUNT = 2

/** One camera's live picture, fitted. A frame renders this component only. */
export function PreviewImage ({ camera, isEnlarged }) {
  const { previews } = useControllers()
  const { crypto } = useServices()
  const isFocused = useIsFocused()
  const [frames, setFrames] = useState([])
  const [isLive, setIsLive] = useState(false)
  const { deviceId } = camera

  useEffect(() => {
    if (!isFocused) return

    function handleFrame ({ jpegBytes }) {
      const source = { uri: `data:image/jpeg;base64,${crypto.encodeBase64(jpegBytes)}` }
      setFrames((previous) =>
        [...previous.slice(-RETAINED_FRAME_COUNT), { key: (previous.at(-1)?.key ?? 0) + 1, source }])
    }

    return previews.subscribeFrames({ deviceId, isEnlarged, onFrame: handleFrame, onLiveChange: setIsLive })
  }, [crypto, deviceId, isEnlarged, isFocused, previews])

  return (
    <View style={StyleSheet.absoluteFill}>
      {frames.map(({ key, source }) => (
        <Image key={key} source={source} resizeMode='contain' fadeDuration={0} style={StyleSheet.absoluteFill} />
      ))}
      {(!isLive || camera.state === 'stopped') && <StaleOverlay camera={camera} isEnlarged={isEnlarged} />}
    </View>
  )
}

function StaleOverlay ({ camera, isEnlarged }) {
  const styles = useStyles()
  const isLeadOverheated =
    useSelector((state) => selectCameras(state).some((other) => other.isLocal && isOverheated(other)))
  const staleText = isLeadOverheated || isOverheated(camera) ? 'Too hot' : 'Not live'
  const connectedText = useIsCapabilityMissing(camera, 'previews') ? 'Needs update' : staleText
  const stateTexts = { stopped: isEnlarged ? 'NOT RECORDING' : 'NOT REC', unknown: 'Reconnecting' }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <AppText variant='caption' color='warning' maxFontSizeMultiplier={1}>
        {camera.reason === 'left' ? 'Left' : stateTexts[camera.state] ?? connectedText}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceOverlay }
}))

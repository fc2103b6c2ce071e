import { StyleSheet, View } from 'react-native'

import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { useColors } from '#views/styles/theme.js'

import { PreviewImage } from './preview-image.jsx'

/** Covers the Lead's own picture with another camera's. */
export function EnlargedPreview ({ slot }) {
  const colors = useColors()
  const camera = useSlotCamera(slot)
  if (!camera) return null

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.letterbox }]}>
      <PreviewImage key={camera.deviceId} camera={camera} isEnlarged />
    </View>
  )
}

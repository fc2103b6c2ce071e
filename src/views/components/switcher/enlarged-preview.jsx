import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { selectIsRolling, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Button } from '#views/components/common/button.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { createStylesHook } from '#views/styles/theme.js'

import { PreviewImage } from './preview-image.jsx'

/** Covers the Lead's own picture with that of `camera`, and says whether that camera is on air. */
export function EnlargedPreview ({ camera, onClose }) {
  const styles = useStyles()
  const { deviceId, slot, name } = camera
  const isSelected = useSelector((state) => selectIsRolling(state) && selectOnAirSlot(state) === slot)
  const isOnAir = isSelected && isCameraUsable(camera)

  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <PreviewImage key={deviceId} camera={camera} isEnlarged />
      <Button label={`Close preview ${slot}`} icon={X} isIconOnly style={styles.close} onPress={onClose} />
      <View style={styles.caption}>
        <SlotChip slot={slot} style={styles.chip} />
        <Badge
          label={`${isOnAir ? 'ON AIR' : 'PREVIEW'} · ${name}`}
          tone={isOnAir ? 'tally' : 'text'}
          style={styles.name}
        />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  preview: { justifyContent: 'space-between', backgroundColor: colors.letterbox },
  close: { alignSelf: 'flex-end' },
  caption: { flexDirection: 'row' },
  chip: { height: 'auto' },
  name: { flexShrink: 1 }
}))

import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasHostLeft } from '#core/peers/membership/membership-slice.js'
import {
  isCameraUsable, selectCameraStates, selectHasHostContact, selectLocalCameraState
} from '#core/shoot/session/camera-state.js'
import { selectIsSlotOnAir } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'
import { formatCameraStatus } from './camera-status-text.js'

const renderRows = (cameras) => cameras.map((camera) => <CameraRow key={camera.slot} camera={camera} />)

/** The host's cameras. Without the host their status is unknown, so none is shown. */
export function CameraList ({ renderCameras = renderRows }) {
  const cameras = useSelector(selectCameraStates)
  const isHostConnected = useSelector(selectHasHostContact)
  const hasHostLeft = useSelector(selectHasHostLeft)

  if (hasHostLeft) return <StatusMessage title='No shoot is open' message='Tap Last shoot on the host to go on.' />
  if (!isHostConnected) {
    return (
      <StatusMessage isBusy title='Looking for the host' message='Move closer to it, and keep Tallycut open on both.' />
    )
  }
  if (cameras.length === 0) return <StatusMessage title='No cameras yet' message='Add a camera on the host.' />

  return renderCameras(cameras)
}

export function LocalCameraRow () {
  const camera = useSelector(selectLocalCameraState)
  return camera && <CameraRow camera={camera} />
}

function CameraRow ({ camera }) {
  const styles = useStyles()
  const isSelected = useSelector((state) => selectHasHostContact(state) && selectIsSlotOnAir(state, camera.slot))

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <SlotChip slot={camera.slot} />
        <AppText variant='heading' numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.name}>
          {camera.name}
        </AppText>
        {isSelected && <Badge label='ON AIR' tone={isCameraUsable(camera) ? 'tally' : 'warning'} />}
      </View>
      <AppText
        variant='caption' color={isCameraUsable(camera) ? 'textSecondary' : 'warning'} maxFontSizeMultiplier={1.3}
      >
        {formatCameraStatus(camera)}
      </AppText>
    </View>
  )
}

// Four rows fit a small phone, and a switch does not change their height.
const useStyles = createStylesHook((colors) => ({
  row: { justifyContent: 'center', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs, ...getCardStyle(colors) },
  header: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 }
}))

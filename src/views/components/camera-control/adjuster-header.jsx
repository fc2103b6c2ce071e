import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Undo2 from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectMatchStatus } from '#core/realtime/camera-control/camera-control-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Button } from '#views/components/common/button.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatVideoFormat } from '#views/texts/camera-labels.js'
import { joinDetails } from '#views/texts/format.js'

import { useAdjuster } from './adjuster-provider.jsx'
import { selectAdjustmentText } from './adjustment-text.js'

/** Null unless this device hosts another camera than the one in `slot`. */
function selectNextDeviceId (state, slot) {
  const others = selectIsHost(state) ? selectCameraStates(state).filter((camera) => camera.slot !== slot) : []
  return (others.find((camera) => camera.slot > slot) ?? others[0])?.deviceId ?? null
}

/** Which camera is being adjusted, and Close. With several cameras, a host also has Next camera and Match all. */
export function AdjusterHeader ({ camera, report, isOnAir, hasName }) {
  const { openCamera, closeCamera } = useAdjuster()
  const nextDeviceId = useSelector((state) => selectNextDeviceId(state, camera.slot))
  const isRolling = useSelector(selectIsRolling)
  const adjustmentText = useSelector(selectAdjustmentText)
  // The name comes last, because a long caption is truncated at its end.
  const cameraText = joinDetails(report && formatVideoFormat(report.settings), hasName && camera.name)
  const caption = joinDetails(isOnAir && 'ON AIR', adjustmentText ?? cameraText)

  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        {nextDeviceId && !isRolling && <MatchButtons deviceId={camera.deviceId} />}
        {nextDeviceId && (
          <Button label='Next camera' icon={ChevronRight} isIconOnly onPress={() => openCamera(nextDeviceId)} />
        )}
        <Button label='Close' icon={X} isIconOnly onPress={closeCamera} />
      </View>
      <View style={[styles.caption, hasName && styles.truncatedCaption]}>
        <SlotChip slot={camera.slot} />
        {caption !== '' && <Badge label={caption} tone={isOnAir ? 'tally' : 'text'} style={styles.shrinking} />}
      </View>
    </View>
  )
}

function MatchButtons ({ deviceId }) {
  const { cameraControl } = useControllers()
  const status = useSelector(selectMatchStatus)

  return (
    <>
      {status === 'matched' && (
        <Button label='Undo match' icon={Undo2} isIconOnly onPress={() => cameraControl.undoMatch()} />
      )}
      <Button
        label='Match all'
        isCompact
        isBusy={status === 'busy'}
        ignoresSecondTap
        style={styles.shrinking}
        onPress={() => cameraControl.matchCameras(deviceId)}
      />
    </>
  )
}

// The row is reversed so that in a narrow space it is the caption that wraps.
const styles = StyleSheet.create({
  header: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    padding: SPACING.xs,
    pointerEvents: 'box-none'
  },
  buttons: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.xs },
  caption: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', pointerEvents: 'none' },
  truncatedCaption: { flexBasis: 0, minWidth: 176 },
  shrinking: { flexShrink: 1 }
})

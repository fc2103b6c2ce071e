import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsTallyOn, selectLocalCameraState } from '#core/shoot/session/camera-state.js'
import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

export const TALLY_FRAME_WIDTH = 8

const ON_AIR_VARIANTS = { small: 'caption', medium: 'heading', large: 'display' }
const STOPPED_VARIANTS = { ...ON_AIR_VARIANTS, large: 'title' }

const selectIsStopped = (state) => selectLocalCameraState(state)?.state === 'stopped'

/** The red frame around the screen of the phone that is on air, unless it shows another camera. */
export function TallyFrame () {
  const styles = useStyles()
  const isOwnVideo = useAdjuster().camera?.isLocal ?? true
  return useSelector(selectIsTallyOn) && isOwnVideo && <View style={[StyleSheet.absoluteFill, styles.frame]} />
}

/** ON AIR, or NOT RECORDING. `size` is `small`, `medium` or `large`, which is readable across a room. */
export function TallyLabel ({ size }) {
  const styles = useStyles()
  const isTallyOn = useSelector(selectIsTallyOn)
  const isStopped = useSelector(selectIsStopped)

  return (isTallyOn || isStopped) && (
    <AppText
      role='status'
      variant={(isStopped ? STOPPED_VARIANTS : ON_AIR_VARIANTS)[size]}
      color='onTally'
      allowFontScaling={false}
      style={[styles.label, size === 'small' && styles.smallLabel, isStopped && styles.stoppedLabel]}
    >
      {isStopped ? 'Not recording' : 'On air'}
    </AppText>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderWidth: TALLY_FRAME_WIDTH, borderColor: colors.tally, pointerEvents: 'none' },
  smallLabel: { paddingHorizontal: SPACING.xs },
  stoppedLabel: { backgroundColor: colors.warning },
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.tally,
    textTransform: 'uppercase'
  }
}))

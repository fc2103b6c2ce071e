import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { clampValue } from '#core/foundation/common/numbers.js'
import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { selectIsRolling, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { getShortStateText, listCameraResources } from '#views/components/role-screen/camera-status-text.js'
import { LevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { useCameraName } from '#views/hooks/use-camera-name.js'
import { useIsCapabilityMissing } from '#views/hooks/use-is-capability-missing.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { useSwitchProps } from '#views/hooks/use-switch-props.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, getCardStyle, SPACING } from '#views/styles/tokens.js'

const MIN_BUTTON_SIZE = 64
const MIN_DETAILS_SIZE = { width: 128, height: 110 }
const TEXT_INSET = 2 * (SPACING.xs + BORDER_WIDTH)

function getStatusText ({ camera, isSelected, isRolling }) {
  if (!camera) return 'empty'
  if (isSelected && isCameraUsable(camera)) return isRolling ? 'on air' : 'opens'
  return getShortStateText(camera)
}

/**
 * One slot's button. It switches as the touch lands. An empty one opens pairing; during a take it must be held, so that
 * a stray tap never hides the switcher.
 */
export function SwitcherButton ({ slot, style }) {
  const styles = useStyles()
  const colors = useColors()
  const navigation = useNavigation()
  const camera = useSlotCamera(slot)
  const lacksLevels = useIsCapabilityMissing(camera, 'audio-levels')
  const isSelected = useSelector((state) => selectOnAirSlot(state) === slot)
  const isRolling = useSelector(selectIsRolling)
  const [{ width, height }, handleLayout] = useLayoutSize()
  const name = useCameraName(camera, width - TEXT_INSET)
  const numberSize = clampValue(Math.round(height * 0.4) - 20, 28, 120)
  const hasDetails = width >= MIN_DETAILS_SIZE.width && height >= MIN_DETAILS_SIZE.height

  const isConnected = Boolean(camera) && camera.state !== 'unknown'
  const hasFault = isConnected && !isCameraUsable(camera)
  const touchDownProps = useSwitchProps(camera)
  const pairingProps = { [isRolling ? 'onLongPress' : 'onPress']: () => navigation.navigate('HostPairing', { slot }) }
  const [emptyText, emptyLabel] = isRolling ? ['+ Hold', 'hold to add a camera'] : ['+ Add', 'add a camera']

  const statusText = getStatusText({ camera, isSelected, isRolling })
  const isFilled = isSelected && isCameraUsable(camera)
  const captionProps = {
    variant: 'caption',
    color: isFilled ? 'onTally' : 'textSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1
  }
  const color = isConnected && !isFilled ? 'text' : captionProps.color

  return (
    <AppPressable
      role='button'
      aria-label={`Camera ${slot}, ${camera?.name ?? emptyLabel}, ${statusText}`}
      style={({ pressed }) => [
        styles.button,
        hasDetails && styles.meterInset,
        !isConnected && styles.unavailable,
        pressed && styles.pressed,
        isFilled && (isRolling ? styles.onAir : styles.opening),
        hasFault && styles.fault,
        isSelected && isRolling && styles.onAirBorder,
        style
      ]}
      onLayout={handleLayout}
      {...(camera ? touchDownProps : pairingProps)}
    >
      <View style={[styles.swatch, { backgroundColor: isConnected ? colors.slotColors[slot - 1] : colors.border }]} />
      <AppText
        variant='display'
        color={color}
        allowFontScaling={false}
        style={{ fontSize: numberSize, lineHeight: numberSize * 1.1 }}
      >
        {slot}
      </AppText>
      <AppText {...captionProps} color={color} style={styles.text}>{name ?? emptyText}</AppText>
      <AppText {...captionProps} variant='label' color={hasFault ? 'warning' : captionProps.color} style={styles.text}>
        {statusText}
      </AppText>
      {hasDetails && isConnected && (
        <>
          {listCameraResources(camera).map((text) => (
            <AppText key={text} {...captionProps} style={styles.text}>{text}</AppText>
          ))}
          {lacksLevels && <AppText {...captionProps} style={styles.text}>No levels</AppText>}
          <LevelMeter slot={slot} style={styles.meter} />
        </>
      )}
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flex: 1,
    minWidth: MIN_BUTTON_SIZE,
    minHeight: MIN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    ...getCardStyle(colors),
    userSelect: 'none'
  },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfacePressed },
  fault: { borderColor: colors.warning },
  opening: { borderColor: colors.text, backgroundColor: colors.text },
  onAir: { backgroundColor: colors.tally },
  onAirBorder: { borderColor: colors.tally },
  swatch: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, width: 10, height: 10 },
  text: { maxWidth: '100%' },
  meterInset: { paddingBottom: SPACING.sm + SPACING.xs },
  meter: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs, left: SPACING.xs }
}))

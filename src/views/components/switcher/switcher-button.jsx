import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsHost } from '#core/peers/membership/membership-slice.js'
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
import { BORDER_WIDTH, getCardStyle, SPACING, TEXT_VARIANTS } from '#views/styles/tokens.js'
import { joinDetails } from '#views/texts/format.js'

import { computeButtonLayout, ROW_NUMBER_WIDTH } from './switcher-button-layout.js'
import { useTallyText } from './video-frame.jsx'

const MIN_BUTTON_SIZE = 64
const EMPTY_SLOT_TEXTS = {
  idle: { label: 'add a camera', title: '+ Add', status: 'camera' },
  rolling: { label: 'hold to add a camera', title: '+ Hold', status: 'to add' },
  remote: { label: 'no camera', title: 'Empty' }
}

/** One slot's button on a Lead, Deck or Remote. Its text follows its own size, not the system's font scale. */
export function SwitcherButton ({ slot }) {
  const camera = useSlotCamera(slot)
  const [size, handleLayout] = useLayoutSize()
  const Component = camera ? CameraButton : EmptySlotButton

  return (
    <View style={useStyles().cell} onLayout={handleLayout}>
      <Component slot={slot} camera={camera} layout={computeButtonLayout(size)} />
    </View>
  )
}

/** It switches as the touch lands. */
function CameraButton ({ slot, camera, layout }) {
  const styles = useStyles()
  const colors = useColors()
  const isRolling = useSelector(selectIsRolling)
  const isSelected = useSelector((state) => selectOnAirSlot(state) === slot)
  const lacksLevels = useIsCapabilityMissing(camera, 'audio-levels')
  const name = useCameraName(camera, layout.textWidth / layout.textScale)
  const tallyText = useTallyText(camera)
  const statusText = tallyText?.toLowerCase() ?? getShortStateText(camera)
  const isConnected = camera.state !== 'unknown'
  const hasFault = isConnected && !isCameraUsable(camera)
  const hasDetails = layout.hasDetails && isConnected
  const details = [...listCameraResources(camera), lacksLevels && 'No levels'].filter(Boolean)
  const secondaryColor = tallyText ? 'onTally' : 'textSecondary'
  const color = isConnected && !tallyText ? 'text' : secondaryColor

  return (
    <AppPressable
      role='button'
      aria-label={`Camera ${slot}, ${camera.name}, ${statusText}`}
      aria-selected={isSelected && isRolling}
      accessibilityHint={joinDetails(...details)}
      style={({ pressed }) => [
        styles.button,
        hasDetails && styles.meterInset,
        !isConnected && styles.unavailable,
        pressed && styles.pressed,
        tallyText && (isRolling ? styles.onAir : styles.opening),
        hasFault && styles.fault,
        isSelected && isRolling && !tallyText && styles.onAirBorder
      ]}
      {...useSwitchProps(camera)}
    >
      <View style={[styles.swatch, { backgroundColor: isConnected ? colors.slotColors[slot - 1] : colors.border }]} />
      <ButtonFace slot={slot} layout={layout} color={color}>
        <Line layout={layout} color={color}>{name}</Line>
        <Line layout={layout} variant='label' color={hasFault ? 'warning' : secondaryColor}>{statusText}</Line>
        {hasDetails && details.map((text) => <Line key={text} layout={layout} color={secondaryColor}>{text}</Line>)}
      </ButtonFace>
      {hasDetails && <LevelMeter slot={slot} style={styles.meter} />}
    </AppPressable>
  )
}

/** On a host it opens pairing. During a take that needs a long press, so that a stray tap never hides the switcher. */
function EmptySlotButton ({ slot, layout }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const isHost = useSelector(selectIsHost)
  const isRolling = useSelector(selectIsRolling)
  const hostTexts = isRolling ? EMPTY_SLOT_TEXTS.rolling : EMPTY_SLOT_TEXTS.idle
  const { label, title, status } = isHost ? hostTexts : EMPTY_SLOT_TEXTS.remote

  return (
    <AppPressable
      role='button'
      aria-label={`Camera ${slot}, ${label}, empty`}
      disabled={!isHost}
      style={({ pressed }) => [styles.button, styles.unavailable, pressed && styles.pressed]}
      {...{ [isRolling ? 'onLongPress' : 'onPress']: () => navigation.navigate('HostPairing', { slot }) }}
    >
      <ButtonFace slot={slot} layout={layout} color='textSecondary'>
        <Line layout={layout} color='textSecondary'>{title}</Line>
        {status && <Line layout={layout} color='textSecondary'>{status}</Line>}
      </ButtonFace>
    </AppPressable>
  )
}

function ButtonFace ({ slot, layout: { isRow, numberSize }, color, children }) {
  const styles = useStyles()
  const numberStyle = [{ fontSize: numberSize, lineHeight: numberSize * 1.1 }, isRow && styles.rowNumber]

  return (
    <View style={isRow ? styles.row : styles.column}>
      <AppText variant='display' color={color} allowFontScaling={false} style={numberStyle}>{slot}</AppText>
      <View style={isRow ? styles.rowLines : styles.column}>{children}</View>
    </View>
  )
}

function Line ({ layout: { textScale }, ...textProps }) {
  const { fontSize, lineHeight } = TEXT_VARIANTS.caption
  const style = { maxWidth: '100%', fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }
  return <AppText variant='caption' numberOfLines={1} allowFontScaling={false} style={style} {...textProps} />
}

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, minWidth: MIN_BUTTON_SIZE, minHeight: MIN_BUTTON_SIZE },
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    ...getCardStyle(colors),
    userSelect: 'none'
  },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfacePressed },
  fault: { borderColor: colors.warning },
  opening: { borderColor: colors.text, backgroundColor: colors.text },
  onAir: { borderColor: colors.tally, backgroundColor: colors.tally },
  // For an on-air camera that is stopped or lost. The wider border replaces the padding, so the text keeps its width.
  onAirBorder: { paddingHorizontal: BORDER_WIDTH, borderWidth: SPACING.xs, borderColor: colors.tally },
  swatch: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, width: 10, height: 10 },
  column: { alignSelf: 'stretch', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowNumber: { width: ROW_NUMBER_WIDTH, textAlign: 'center' },
  rowLines: { flex: 1 },
  meterInset: { paddingBottom: SPACING.sm },
  meter: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs, left: SPACING.xs }
}))

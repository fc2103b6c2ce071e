import { StyleSheet, View } from 'react-native'

import { SLOTS } from '#core/foundation/common/slots.js'
import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { formatCameraStatus, getShortStateText } from '#views/components/role-screen/camera-status-text.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useSwitchProps } from '#views/hooks/use-switch-props.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCardStyle, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'

import { useTallyText } from './video-frame.jsx'

const MIN_SINGLE_COLUMN_HEIGHT = 4 * 64 + 3 * SPACING.sm
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 }

/** The Remote's numbered buttons, each with its camera's status. They never scroll, because a touch switches. */
export function RemoteSwitcher ({ cameras }) {
  const styles = useStyles()
  const [{ height }, handleLayout] = useLayoutSize()
  const rows = height >= MIN_SINGLE_COLUMN_HEIGHT ? SLOTS.map((slot) => [slot]) : [SLOTS.slice(0, 2), SLOTS.slice(2)]

  function renderSlot (slot) {
    const camera = cameras.find((other) => other.slot === slot)
    if (camera) return <CameraButton key={slot} camera={camera} />
    return (
      <View key={slot} style={[styles.button, styles.unavailable]}>
        <AppText variant='display' color='textSecondary' allowFontScaling={false} style={styles.number}>{slot}</AppText>
        <AppText {...TEXT_PROPS} variant='label' color='textSecondary'>Empty</AppText>
      </View>
    )
  }

  return (
    <View role='group' aria-label='Switcher' style={[StyleSheet.absoluteFill, styles.area]} onLayout={handleLayout}>
      {rows.map((slots) => <View key={slots[0]} style={[styles.area, styles.row]}>{slots.map(renderSlot)}</View>)}
    </View>
  )
}

function CameraButton ({ camera }) {
  const styles = useStyles()
  const colors = useColors()
  const { slot, name } = camera
  const tallyText = useTallyText(camera)
  const color = tallyText ? 'onTally' : 'text'
  const statusColor = isCameraUsable(camera) ? 'textSecondary' : 'warning'

  return (
    <AppPressable
      role='button'
      aria-label={`Camera ${slot}, ${name}, ${tallyText?.toLowerCase() ?? getShortStateText(camera)}`}
      accessibilityHint={formatCameraStatus(camera)}
      style={({ pressed }) => [
        styles.button,
        !isCameraUsable(camera) && (camera.state === 'unknown' ? styles.unavailable : styles.fault),
        tallyText && (tallyText === 'ON AIR' ? styles.onAir : styles.opening),
        pressed && styles.pressed
      ]}
      {...useSwitchProps(camera)}
    >
      <View style={[styles.swatch, { backgroundColor: colors.slotColors[slot - 1] }]} />
      <AppText variant='display' color={color} allowFontScaling={false} style={styles.number}>{slot}</AppText>
      <View style={styles.texts}>
        <AppText {...TEXT_PROPS} variant='heading' color={color}>{tallyText && `${tallyText} · `}{name}</AppText>
        <AppText {...TEXT_PROPS} variant='caption' color={tallyText ? color : statusColor} numberOfLines={2}>
          {formatCameraStatus(camera)}
        </AppText>
      </View>
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  area: { flex: 1, gap: SPACING.sm },
  row: { flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', ...getCardStyle(colors), userSelect: 'none' },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.surface },
  fault: { borderColor: colors.warning },
  opening: { borderColor: colors.text, backgroundColor: colors.text },
  onAir: { borderColor: colors.tally, backgroundColor: colors.tally },
  pressed: { opacity: PRESSED_OPACITY },
  swatch: { position: 'absolute', top: SPACING.xs, left: SPACING.xs, width: 10, height: 10 },
  number: { width: '22%', minWidth: 32, fontSize: 36, lineHeight: 40, textAlign: 'center' },
  texts: { flex: 1, paddingRight: SPACING.xs }
}))

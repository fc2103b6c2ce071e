import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCountdownEndUs } from '#core/shoot/session/session-selectors.js'
import { COUNTDOWN_DURATIONS_MS, selectCountdownMs } from '#core/shoot/switcher/switcher-settings-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useSecondsLeft } from '#views/hooks/use-seconds-left.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH } from '#views/styles/tokens.js'
import { formatSeconds } from '#views/texts/format.js'

const SIZE_FRACTION = 0.4

/** The seconds until frame 0, readable across a room. It takes no touch. */
export function Countdown () {
  const endUs = useSelector(selectCountdownEndUs)
  return endUs !== null && <CountdownNumber key={endUs} endUs={endUs} />
}

function CountdownNumber ({ endUs }) {
  const styles = useStyles()
  const { session } = useControllers()
  const { clock } = useServices()
  const { width, height } = useWindowDimensions()
  const secondsLeft = useSecondsLeft(endUs, () => session.convertToSessionUs(clock.getMonotonicUs()))
  const size = SIZE_FRACTION * Math.min(width, height)

  return secondsLeft > 0 && (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View
        accessible
        role='alert'
        aria-live='assertive'
        aria-label={`Rolling in ${secondsLeft}`}
        style={[styles.centred, styles.box, { width: size, height: size }]}
      >
        <AppText variant='label' allowFontScaling={false}>Rolling in</AppText>
        <AppText variant='display' allowFontScaling={false} style={{ fontSize: 0.7 * size, lineHeight: 0.75 * size }}>
          {secondsLeft}
        </AppText>
      </View>
    </View>
  )
}

export function CountdownSetting () {
  const { switcherSettings } = useControllers()

  return (
    <OptionSection
      title='Countdown'
      values={COUNTDOWN_DURATIONS_MS}
      formatValue={(durationMs) => durationMs === 0 ? 'Off' : formatSeconds(durationMs)}
      value={useSelector(selectCountdownMs)}
      onChange={(countdownMs) => switcherSettings.updateSettings({ countdownMs })}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  box: { borderWidth: BORDER_WIDTH, borderColor: colors.text, backgroundColor: colors.surface }
}))

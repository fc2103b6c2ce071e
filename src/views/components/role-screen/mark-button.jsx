import Check from 'lucide-react-native/icons/check'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useTouchDown } from '#views/hooks/use-touch-down.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'

const CONFIRMATION_DURATION_MS = 1500

/** It says "Marked" once the host has the marker of the latest press. It keeps its size, and can be pressed again. */
export function MarkButton ({ style }) {
  const styles = useStyles()
  const colors = useColors()
  const { session } = useControllers()
  const { clock, haptics } = useServices()
  const isRolling = useSelector(selectIsRolling)
  const [press, setPress] = useState(null)
  const addMarker = useDoubleTapGuard(async (atLocalUs) => {
    const pendingPress = { isConfirmed: false }
    haptics.triggerFeedback('selection')
    setPress(pendingPress)
    const isConfirmed = await session.addMarker({ source: 'button', atLocalUs })
    setPress((latestPress) => latestPress === pendingPress ? { isConfirmed } : latestPress)
  })
  const touchDownProps = useTouchDown(isRolling, addMarker)

  useEffect(() => {
    if (press?.isConfirmed) return clock.scheduleTimeout(() => setPress(null), CONFIRMATION_DURATION_MS)
  }, [clock, press])

  return (
    <View style={style}>
      <Button label='Mark' isCompact style={styles.button} {...touchDownProps} />
      {press?.isConfirmed && (
        <View role='status' aria-live='polite' style={[StyleSheet.absoluteFill, styles.confirmation]}>
          <Check size={20} color={colors.surface} />
          <AppText variant='caption' color='surface' numberOfLines={1} allowFontScaling={false}>Marked</AppText>
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: { flexGrow: 1 },
  confirmation: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text, pointerEvents: 'none' }
}))

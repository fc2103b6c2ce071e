import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { createTopmostHook } from '#views/hooks/use-is-topmost.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { SchemeContext } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { ProblemAlert } from './problem-alert.jsx'

const INFO_DURATION_MS = 4000

// The app and each open sheet have an overlay.
const useIsTopmost = createTopmostHook()

/** Shows the newest notice. Information dismisses itself; a warning or an error waits for the user. */
export function NoticeOverlay ({ navigationRef }) {
  const { notices } = useControllers()
  const { clock } = useServices()
  const insets = useSafeAreaInsets()
  const isTopmost = useIsTopmost()
  const notice = useSelector(selectNotices).at(-1)
  const hasRole = useSelector((state) => selectRole(state) !== null)

  useEffect(() => {
    if (!notice || getCodeText(notice).tone !== 'info') return
    return clock.scheduleTimeout(() => notices.dismissNotice(notice.id), INFO_DURATION_MS)
  }, [clock, notices, notice])

  if (!notice || !isTopmost) return null

  const { action } = getCodeText(notice)
  const handleDismiss = () => notices.dismissNotice(notice.id)

  function handleAction () {
    handleDismiss()
    navigationRef.current.navigate(action.routeName)
  }

  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
      <SchemeContext value={hasRole ? 'dark' : null}>
        <ProblemAlert problem={notice} onDismiss={handleDismiss}>
          {action && (hasRole || action.isGlobal) && <Button label={action.label} onPress={handleAction} />}
        </ProblemAlert>
      </SchemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', maxWidth: 432, alignSelf: 'center', paddingHorizontal: SPACING.sm }
})

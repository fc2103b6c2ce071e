import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MonitorPlay from 'lucide-react-native/icons/monitor-play'
import Video from 'lucide-react-native/icons/video'
import { useSelector } from 'react-redux'

import { LEAD_VIEWS, selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCardStyle, MIN_TARGET_SIZE, PRESSED_OPACITY } from '#views/styles/tokens.js'

const VIEWS = {
  mine: { label: 'Mine', Icon: Video },
  onAir: { label: 'On air', Icon: MonitorPlay },
  grid: { label: 'Grid', Icon: LayoutGrid }
}

/** One of LEAD_VIEWS. With its switcher hidden, the Lead is a camera. */
export function useLeadView () {
  const defaultView = useIsTablet() ? 'onAir' : 'mine'
  const { view = defaultView, isVisible } = useSelector(selectSwitcherSettings)
  return isVisible ? view : 'mine'
}

/** Names the Lead's view, and changes it to the next. */
export function ViewButton () {
  const styles = useStyles()
  const colors = useColors()
  const { switcherSettings } = useControllers()
  const { closeCamera } = useAdjuster()
  const view = useLeadView()
  const { label, Icon } = VIEWS[view]

  function handlePress () {
    closeCamera()
    switcherSettings.updateSettings({ view: LEAD_VIEWS[(LEAD_VIEWS.indexOf(view) + 1) % LEAD_VIEWS.length] })
  }

  return (
    <AppPressable
      role='button'
      aria-label={`View: ${label}`}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={handlePress}
    >
      <Icon size={18} color={colors.text} />
      <AppText variant='label' allowFontScaling={false} style={styles.label}>{label}</AppText>
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    ...getCardStyle(colors)
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { fontSize: 11 }
}))

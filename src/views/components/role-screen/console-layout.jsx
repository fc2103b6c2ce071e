import { ScrollView, View } from 'react-native'

import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { CameraAdjuster } from '#views/components/camera-control/camera-adjuster.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { MixerPanel } from '#views/components/mixer/mixer-panel.jsx'
import { useOpenPanel } from '#views/components/panel/panel-provider.jsx'
import { SegmentStrip } from '#views/components/switcher/segment-strip.jsx'
import { VoiceBadge } from '#views/components/voice/voice-badge.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SIDE_PANEL_STYLE, SPACING, STRIP_STYLE } from '#views/styles/tokens.js'

import { AddDeviceButton } from './add-device-button.jsx'
import { ShootToolbar } from './shoot-toolbar.jsx'

const DOCK_STYLES = {
  portrait: { list: { height: '30%', minHeight: 136 }, panel: { flex: 1.7 }, tablet: { flex: 1.2 } },
  landscape: { list: { width: '36%', minWidth: 224 }, panel: SIDE_PANEL_STYLE, tablet: { width: '47%' } }
}

/**
 * The layout of the Deck and the Remote. The dock is below `children`, or beside them in landscape. On a phone it holds
 * the open panel, or else `list`. On a tablet it holds both: the panel, which is the mixer unless another is open,
 * has the height that `list` leaves. A camera that is being adjusted replaces the dock.
 */
export function ConsoleLayout ({ roleText, badge, toolbarButton, list, bar, children }) {
  const styles = useStyles()
  const isLandscape = useIsLandscape()
  const isTablet = useIsTablet()
  const panel = useOpenPanel() ?? (isTablet && <MixerPanel />)
  const { camera } = useAdjuster()
  const phoneDockKind = panel ? 'panel' : 'list'
  const dockStyle = DOCK_STYLES[isLandscape ? 'landscape' : 'portrait'][isTablet ? 'tablet' : phoneDockKind]
  const hasSideToolbar = isLandscape && !isTablet
  const toolbar = <><ShootToolbar />{toolbarButton}{!hasSideToolbar && <AddDeviceButton />}</>
  const badges = <><Badge label={roleText} /><VoiceBadge />{badge}</>

  return (
    <>
      <View style={[styles.area, hasSideToolbar && styles.row]}>
        <View style={[styles.group, !hasSideToolbar && styles.header]}>
          {toolbar}
          {!hasSideToolbar && <View style={[styles.badges, styles.headerBadges]}>{badges}</View>}
        </View>
        <View style={[styles.area, isLandscape && styles.row]}>
          <View style={[styles.area, styles.main]}>
            {hasSideToolbar && !list && <View style={styles.badges}>{badges}</View>}
            {children}
          </View>
          {camera && <View style={styles.adjuster}><CameraAdjuster camera={camera} /></View>}
          {!camera && (panel || list) && (
            <View style={[styles.group, dockStyle]}>
              {hasSideToolbar && !panel && <View style={styles.badges}>{badges}</View>}
              {panel}
              {list && (isTablet || !panel) && (
                <ScrollView style={[styles.list, panel && styles.listUnderPanel]}>
                  <View style={styles.listContent}>{list}</View>
                </ScrollView>
              )}
            </View>
          )}
        </View>
      </View>
      <View style={STRIP_STYLE}><SegmentStrip /></View>
      {bar}
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  area: { flex: 1, gap: SPACING.sm },
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  header: { flexDirection: 'row', alignItems: 'center' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  headerBadges: { flex: 1, flexDirection: 'row-reverse' },
  main: { minWidth: 144, minHeight: 144 },
  adjuster: { flex: 3 },
  list: { borderWidth: BORDER_WIDTH, borderColor: colors.border },
  listUnderPanel: { flexGrow: 0, maxHeight: '45%' },
  listContent: { padding: SPACING.sm }
}))

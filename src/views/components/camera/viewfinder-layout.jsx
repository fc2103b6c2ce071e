import { StyleSheet, View } from 'react-native'

import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { useOpenPanel } from '#views/components/panel/panel-provider.jsx'
import { StatusPanel } from '#views/components/status-line/status-panel.jsx'
import { useDimming } from '#views/hooks/use-dimming.js'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useIsPortraitPhone, useIsTablet } from '#views/hooks/use-is-tablet.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { DISABLED_OPACITY, PANEL_WIDTH, SIDE_PANEL_STYLE, SPACING, STRIP_STYLE } from '#views/styles/tokens.js'

import { ViewfinderStage } from './viewfinder-stage.jsx'

/**
 * The layout of the Lead and the Camera. `switcher`, or else `shutter`, is on the thumb's `side`. A panel takes its
 * space from the picture, so no control moves. On a tablet, the switcher and the panel share a permanent dock instead.
 * One tree serves both orientations, so a rotation remounts neither the preview nor the panel.
 */
export function ViewfinderLayout ({
  side = 'right', view = 'mine', toolbar, badges, previews, switcher, shutter, strip, bar, ...stageProps
}) {
  const isLandscape = useIsLandscape()
  const isTablet = useIsTablet()
  const isPortraitPhone = useIsPortraitPhone()
  const panel = useOpenPanel({ isPhotoMode: stageProps.isPhotoMode })
  const [headerSize, handleHeaderLayout] = useLayoutSize()
  const isAdjusting = Boolean(useAdjuster().camera)
  const [isDimmed, wakeProps] = useDimming()
  const dimStyle = isDimmed && styles.dimmed
  const hasDock = isTablet && Boolean(switcher)
  const isStageCompact = Boolean(panel) && !isTablet
  const isLandscapePhone = isLandscape && !isTablet
  const rowStyle = side === 'left' ? styles.mirroredRow : styles.row
  // The badges describe this device's camera, so a low window hides them while it shows the other cameras.
  const hasBadges = !isLandscapePhone || view === 'mine'
  const hasFullBadges = !switcher || isTablet
  const previewRow = previews && !isStageCompact && !isAdjusting && (
    <View style={[styles.row, isLandscapePhone && (hasBadges ? styles.headerPreviews : styles.fill)]}>{previews}</View>
  )

  return (
    <View style={[styles.area, rowStyle]} {...wakeProps}>
      <View style={styles.fill}>
        <View style={[styles.area, isLandscape && rowStyle]}>
          {isLandscape && <View style={[isTablet ? styles.group : styles.denseGroup, dimStyle]}>{toolbar}</View>}
          <View style={styles.area}>
            {!(isLandscape && (isStageCompact || isAdjusting)) && (hasBadges || previewRow) && (
              <View style={[styles.header, dimStyle]} onLayout={handleHeaderLayout}>
                {!isLandscape && <View style={[styles.group, styles.row]}>{toolbar}</View>}
                {isLandscapePhone && previewRow}
                {hasBadges && <View style={[styles.badges, hasFullBadges && styles.fullBadges]}>{badges}</View>}
              </View>
            )}
            {!isLandscapePhone && previewRow}
            <View style={[styles.area, rowStyle]}>
              <View style={[styles.area, !isPortraitPhone && (side === 'left' ? styles.row : styles.mirroredRow)]}>
                <ViewfinderStage
                  view={view}
                  isDimmed={isDimmed}
                  isCompact={isStageCompact}
                  topOverflow={switcher || panel || isAdjusting ? 0 : headerSize.height + SPACING.sm}
                  {...stageProps}
                />
                {panel && !hasDock && (
                  <View style={isPortraitPhone ? styles.lowerPanel : SIDE_PANEL_STYLE}>{panel}</View>
                )}
              </View>
              {isPortraitPhone && switcher && <View style={styles.lowerSwitcher}>{switcher}</View>}
            </View>
          </View>
          {hasDock && (
            <View style={[styles.group, isLandscape ? styles.sideDock : [styles.lowerDock, rowStyle], dimStyle]}>
              {panel ?? <StatusPanel />}
              <View style={isLandscape ? styles.sideDockSwitcher : styles.lowerDockSwitcher}>{switcher}</View>
            </View>
          )}
        </View>
        <View style={dimStyle}>
          <View style={STRIP_STYLE}>{strip}</View>
          {bar}
        </View>
      </View>
      {!isPortraitPhone && !hasDock && <View style={[styles.sideColumn, dimStyle]}>{switcher || shutter}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, gap: SPACING.sm },
  group: { gap: SPACING.sm },
  denseGroup: { gap: SPACING.xs },
  dimmed: { opacity: DISABLED_OPACITY },
  row: { flexDirection: 'row' },
  mirroredRow: { flexDirection: 'row-reverse' },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none'
  },
  badges: {
    flex: 1,
    minWidth: 96,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'none'
  },
  fullBadges: { minWidth: 184 },
  headerPreviews: { width: '58%', minWidth: 280 },
  // The minimum keeps a panel usable when large text wraps the badges onto further rows.
  lowerPanel: { flex: 1.6, minHeight: 176 },
  lowerSwitcher: { justifyContent: 'flex-end' },
  sideColumn: { justifyContent: 'center' },
  sideDock: { width: PANEL_WIDTH },
  sideDockSwitcher: { height: 248 },
  lowerDock: { height: 320 },
  lowerDockSwitcher: { width: PANEL_WIDTH }
})

import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { TALLY_FRAME_WIDTH, TallyFrame } from './tally-frame.jsx'

const EDGE_PADDING = TALLY_FRAME_WIDTH + SPACING.xs

/**
 * Lays controls over the picture, clear of the notch and the home bar. `rail` is on the thumb's `side`: beside the
 * picture in landscape, over its lower part in portrait. `shutter` replaces it, and is centred in portrait. `heading`
 * and `overlay` share the space that is left, above `strip` and `bar`.
 */
export function ViewfinderLayout ({
  side = 'right', video, toolbar, badges, previews, heading, overlay, rail, shutter, strip, bar
}) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isLandscape = useIsLandscape()
  const getPadding = (edge) => Math.max(insets[edge], EDGE_PADDING)
  const rowStyle = side === 'left' ? styles.mirroredRow : styles.row
  const paddingTop = getPadding('top')
  const paddingBottom = getPadding('bottom')
  const stagePadding = {
    paddingLeft: isLandscape && side === 'left' ? SPACING.sm : getPadding('left'),
    paddingRight: isLandscape && side === 'right' ? SPACING.sm : getPadding('right')
  }
  const railPadding = {
    paddingTop,
    paddingBottom,
    [side === 'left' ? 'paddingLeft' : 'paddingRight']: getPadding(side)
  }
  const previewRow = previews && (
    <View style={[styles.previews, isLandscape && styles.landscapePreviews]}>{previews}</View>
  )

  return (
    <View style={[styles.fill, rowStyle]}>
      <View style={styles.stage}>
        {video}
        <View style={[styles.controls, styles.row, stagePadding, { paddingTop }]}>
          {isLandscape && <View style={styles.toolbar}>{toolbar}</View>}
          <View style={styles.controls}>
            <View style={styles.header}>
              {isLandscape ? previewRow : <View style={[styles.toolbar, styles.row]}>{toolbar}</View>}
              <View style={[styles.badges, !previews && styles.fullBadges]}>{badges}</View>
            </View>
            {!isLandscape && previewRow}
            <View style={[styles.controls, styles.body, rowStyle]}>
              <View style={[styles.controls, styles.overlayColumn]}>
                {heading}
                <View style={[styles.controls, isLandscape ? styles.landscapeOverlay : styles.overlay]}>{overlay}</View>
              </View>
              {!isLandscape && rail}
            </View>
            {!isLandscape && shutter && <View style={styles.shutter}>{shutter}</View>}
          </View>
        </View>
        <View style={[styles.strip, stagePadding]}>{strip}</View>
        <View style={[styles.bar, stagePadding, { paddingBottom }]}>{bar}</View>
      </View>
      {isLandscape && <View style={[styles.railColumn, railPadding]}>{rail || shutter}</View>}
      <TallyFrame />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  mirroredRow: { flexDirection: 'row-reverse' },
  stage: { flex: 1, backgroundColor: colors.letterbox },
  controls: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  toolbar: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  badges: {
    flex: 1,
    minWidth: 96,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs
  },
  fullBadges: { minWidth: 200 },
  previews: { maxWidth: 640, flexDirection: 'row', gap: SPACING.sm },
  landscapePreviews: { width: '62%', minWidth: 304 },
  body: { alignItems: 'flex-end' },
  overlayColumn: { alignSelf: 'stretch' },
  overlay: { maxWidth: 360, justifyContent: 'flex-end' },
  landscapeOverlay: { flexDirection: 'row', alignItems: 'flex-end' },
  shutter: { alignSelf: 'center' },
  strip: { minHeight: SPACING.sm + SPACING.xs, justifyContent: 'flex-end' },
  bar: { gap: SPACING.sm, paddingTop: SPACING.sm, backgroundColor: colors.surfaceOverlay },
  railColumn: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.sm }
}))

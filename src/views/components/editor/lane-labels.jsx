import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { useColors } from '#views/styles/theme.js'
import { FONT_FAMILIES, SPACING } from '#views/styles/tokens.js'
import { formatDuration, formatFrameDuration } from '#views/texts/format.js'

const NUMBER_WIDTH = 12
const MIN_LABEL_WIDTH = 40
const MAX_LABEL_WIDTH = 160
const TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1 }

export const RulerLabels = ({ ticks }) => ticks.map(({ second, left }, index) => (
  <AppText key={index} aria-hidden {...TEXT_PROPS} color='textSecondary' style={[styles.tick, { left }]}>
    {formatDuration(second * 1000)}
  </AppText>
))

export const MarkerLabels = ({ items, top }) =>
  items.filter(({ width }) => width >= MIN_LABEL_WIDTH).map(({ marker, left, width }, index) => (
    <AppText key={index} {...TEXT_PROPS} style={[styles.label, { top, left, width: Math.min(width, MAX_LABEL_WIDTH) }]}>
      {marker.label}
    </AppText>
  ))

/** Each segment's accessible name, and its camera's number where it starts. */
export function SegmentLabels ({ blocks, tile, fps, rows: { blockTop: top, blockHeight: height } }) {
  const { slotColors } = useColors()

  return blocks.filter(({ width }) => width >= NUMBER_WIDTH).map(({ range, left, width }, index) => {
    const { slot, outputStartFrame, outputEndFrame } = range
    const [startText, endText] = [outputStartFrame, outputEndFrame].map((frame) => formatFrameDuration(frame, fps))
    const label = `Camera ${slot}, ${startText} to ${endText}`
    const hasNumber = (tile.startFrame - outputStartFrame) * tile.frameWidth < NUMBER_WIDTH
    const numberStyle = [styles.number, { backgroundColor: slotColors[slot - 1] }]
    return (
      <View key={index} accessible role='img' aria-label={label} style={[styles.block, { top, left, width, height }]}>
        {hasNumber && <AppText {...TEXT_PROPS} color='onSlot' style={numberStyle}>{slot}</AppText>}
      </View>
    )
  })
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: 64, paddingLeft: SPACING.xs },
  label: { position: 'absolute', paddingHorizontal: SPACING.sm },
  block: { position: 'absolute', justifyContent: 'flex-end', paddingRight: 1 },
  number: { width: 20, maxWidth: '100%', textAlign: 'center', fontFamily: FONT_FAMILIES.bold }
})

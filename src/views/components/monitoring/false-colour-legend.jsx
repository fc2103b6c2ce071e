import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { listFalseColourBands } from '#core/capture/monitoring/false-colour.js'
import { selectMonitoredColour } from '#core/capture/monitoring/monitoring-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { BAND_LABELS } from '#views/texts/monitoring-texts.js'

const getMiddleIre = ({ minIre, maxIre }) => Math.round((minIre + maxIre) / 2)
const describeBand = ({ name, minIre, maxIre }) => `${BAND_LABELS[name]}, ${minIre}–${maxIre} IRE`

/** What each false colour means. `isCompact` gives one row, with the middle IRE of each band. */
export function FalseColourLegend ({ isCompact }) {
  const styles = useStyles()
  const bands = listFalseColourBands(useSelector(selectMonitoredColour))
  const label = `False colour: ${bands.map(describeBand).join('; ')}`

  return (
    <View accessible role='img' aria-label={label} style={isCompact && styles.compact}>
      {bands.map((band) => (
        <View key={band.name} style={isCompact ? styles.compactBand : styles.band}>
          <View style={[isCompact ? styles.compactSwatch : styles.swatch, { backgroundColor: `rgb(${band.rgb})` }]} />
          {isCompact
            ? <AppText variant='caption' allowFontScaling={false}>{getMiddleIre(band)}</AppText>
            : <AppText color='textSecondary'>{describeBand(band)}</AppText>}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  band: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: SPACING.md, height: SPACING.md },
  compact: { width: 192, maxWidth: '100%', flexDirection: 'row', backgroundColor: colors.surface },
  compactBand: { flex: 1, alignItems: 'center' },
  compactSwatch: { alignSelf: 'stretch', height: SPACING.sm }
}))

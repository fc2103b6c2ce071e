import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

export function ShootHeader () {
  const styles = useStyles()
  const tier = useSelector(selectTier)

  return (
    <View style={styles.header}>
      <AppText role='heading' variant='title'>Tallycut</AppText>
      <View style={styles.tallyMark} />
      <Badge label={tier === 'free' ? 'FREE' : 'PRO'} style={styles.tier} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  tallyMark: { width: 8, height: 8, backgroundColor: colors.tally },
  tier: { marginLeft: 'auto' }
}))

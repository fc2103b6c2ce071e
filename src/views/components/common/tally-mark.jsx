import { View } from 'react-native'

import { useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

/** The square that follows the product's name. */
export function TallyMark () {
  return <View style={{ width: SPACING.sm, height: SPACING.sm, backgroundColor: useColors().tally }} />
}

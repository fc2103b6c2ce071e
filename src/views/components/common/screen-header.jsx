import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'

import { MAX_PINNED_FONT_SCALE, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'
import { Button } from './button.jsx'

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE }

/** `detail` follows the title, or goes under a title that fills the line. */
export function ScreenHeader ({ title, detail, action }) {
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <Button label='Back' icon={ChevronLeft} variant='plain' isIconOnly onPress={() => navigation.goBack()} />
      <View accessible role='heading' style={styles.heading}>
        <AppText variant='heading' {...TEXT_PROPS} style={styles.title}>{title}</AppText>
        {detail && <AppText variant='caption' color='textSecondary' {...TEXT_PROPS}>{detail}</AppText>}
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs, paddingRight: SPACING.md },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { maxWidth: '100%' }
})

import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#views/styles/tokens.js'

import { Button } from './button.jsx'
import { HeaderTitle } from './header-title.jsx'

export function ScreenHeader ({ title, action }) {
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <Button label='Back' icon={ChevronLeft} variant='plain' isIconOnly onPress={() => navigation.goBack()} />
      <HeaderTitle style={styles.title}>{title}</HeaderTitle>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs, paddingRight: SPACING.md },
  title: { flex: 1, marginRight: SPACING.sm }
})

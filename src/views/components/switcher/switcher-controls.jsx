import { StyleSheet, View } from 'react-native'

import { TakeButton } from '#views/components/role-screen/take-button.jsx'
import { StatusLine } from '#views/components/status-line/status-line.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { SPACING } from '#views/styles/tokens.js'

import { SwitcherActions } from './switcher-actions.jsx'

/**
 * The bar of the Lead and the Deck. Cut is in the corner farthest from the switching thumb, and Mark in the nearest.
 * The status line is between them, or above them in portrait.
 */
export function SwitcherControls ({ side }) {
  const isLandscape = useIsLandscape()

  return (
    <>
      {!isLandscape && <StatusLine />}
      <View style={[styles.row, side === 'left' && styles.mirrored]}>
        <TakeButton style={[styles.takeButton, isLandscape && styles.landscapeTakeButton]} />
        <View style={styles.centre}>{isLandscape && <StatusLine />}</View>
        <SwitcherActions />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  mirrored: { flexDirection: 'row-reverse' },
  takeButton: { width: '28%', minWidth: 76, paddingHorizontal: 0 },
  landscapeTakeButton: { width: '15%' },
  centre: { flex: 1 }
})

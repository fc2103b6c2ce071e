import { StyleSheet, View } from 'react-native'

import { RunningTimecode } from '#views/components/role-screen/running-timecode.jsx'
import { TakeButton } from '#views/components/role-screen/take-button.jsx'
import { SPACING } from '#views/styles/tokens.js'

import { SwitcherActions } from './switcher-actions.jsx'

/**
 * The bar of the Lead and the Deck. Cut is in the corner farthest from the switching thumb, and Mark in the nearest.
 * `isStacked` puts the timecode above the buttons.
 */
export function SwitcherControls ({ side, isStacked }) {
  return (
    <>
      {isStacked && <RunningTimecode />}
      <View style={[styles.row, side === 'left' && styles.mirrored]}>
        <TakeButton style={styles.takeButton} />
        <View style={styles.centre}>{!isStacked && <RunningTimecode />}</View>
        <SwitcherActions />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mirrored: { flexDirection: 'row-reverse' },
  takeButton: { width: 96, minWidth: 76, flexShrink: 1 },
  centre: { flexGrow: 1 }
})

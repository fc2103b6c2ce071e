import { StyleSheet, View } from 'react-native'

import { Badge } from '#views/components/common/badge.jsx'
import { VoiceBadge } from '#views/components/voice/voice-badge.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { SPACING } from '#views/styles/tokens.js'
import { AddDeviceButton } from './add-device-button.jsx'
import { ShootToolbar } from './shoot-toolbar.jsx'

/** The screens without a picture. `children` fill the space; `panel` is below them, or beside them in landscape. */
export function ConsoleLayout ({ roleText, panel, children }) {
  const isLandscape = useIsLandscape()
  const header = (
    <View style={styles.header}>
      <ShootToolbar />
      <AddDeviceButton isIconOnly />
      <View style={styles.badges}>
        <Badge label={roleText} />
        <VoiceBadge />
      </View>
    </View>
  )

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      {!isLandscape && header}
      <View style={styles.main}>{children}</View>
      <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
        {isLandscape && header}
        {panel}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  landscapeContainer: { flexDirection: 'row-reverse', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badges: { flex: 1, flexDirection: 'row-reverse', flexWrap: 'wrap', columnGap: SPACING.xs },
  main: { flex: 1, gap: SPACING.sm },
  panel: { maxHeight: '55%', gap: SPACING.sm },
  landscapePanel: { width: 312, maxHeight: '100%' }
})

import { StyleSheet, View } from 'react-native'

import { Screen } from '#views/components/common/screen.jsx'
import { ConsoleLayout } from '#views/components/role-screen/console-layout.jsx'
import { RoleGuard } from '#views/components/role-screen/role-guard.jsx'
import { ShootAlerts } from '#views/components/role-screen/shoot-alerts.jsx'
import { TransferTray } from '#views/components/role-screen/transfer-tray.jsx'
import { SegmentStrip } from '#views/components/switcher/segment-strip.jsx'
import { SwitcherControls } from '#views/components/switcher/switcher-controls.jsx'
import { SwitcherGrid } from '#views/components/switcher/switcher-grid.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { SPACING } from '#views/styles/tokens.js'

export function DeckPage () {
  const isLandscape = useIsLandscape()
  // In landscape a phone's panel is too short for both the transfer tray and these.
  const takeStatus = <><ShootAlerts /><SegmentStrip /></>

  return (
    <Screen scheme='dark' isScrollable={false}>
      <RoleGuard role='deck' />
      <ConsoleLayout
        roleText='DECK'
        panel={
          <>
            <View style={styles.status}>
              <TransferTray />
              {!isLandscape && takeStatus}
            </View>
            <SwitcherControls isStacked />
          </>
        }
      >
        <SwitcherGrid />
        {isLandscape && takeStatus}
      </ConsoleLayout>
    </Screen>
  )
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end', gap: SPACING.sm }
})

import Radio from 'lucide-react-native/icons/radio'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { CameraList } from '#views/components/role-screen/camera-list.jsx'
import { ConsoleLayout } from '#views/components/role-screen/console-layout.jsx'
import { HostBadge } from '#views/components/role-screen/host-badge.jsx'
import { LiveScreen } from '#views/components/role-screen/live-screen.jsx'
import { MarkButton } from '#views/components/role-screen/mark-button.jsx'
import { TakeButton } from '#views/components/role-screen/take-button.jsx'
import { StatusLine } from '#views/components/status-line/status-line.jsx'
import { SwitcherGrid } from '#views/components/switcher/switcher-grid.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { SPACING } from '#views/styles/tokens.js'

export function RemotePage ({ navigation }) {
  const hasHost = useSelector((state) => selectHost(state) !== null)

  return (
    <LiveScreen role='remote'>
      <ConsoleLayout roleText='REMOTE' badge={<HostBadge />} bar={hasHost ? <RemoteControls /> : <StatusLine />}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.list}>
          {hasHost
            ? <CameraList><SwitcherGrid /></CameraList>
            : (
              <StatusMessage icon={Radio} title='Not in a shoot'>
                <Button label='Join a shoot' variant='primary' onPress={() => navigation.navigate('JoinPairing')} />
              </StatusMessage>
              )}
        </ScrollView>
      </ConsoleLayout>
    </LiveScreen>
  )
}

function RemoteControls () {
  const isLandscape = useIsLandscape()
  const isTablet = useIsTablet()
  const phoneButtonHeight = isLandscape ? 64 : 80
  // The basis exceeds TakeButton's padding and border, which MarkButton's container lacks, so both get one width.
  const buttonStyle = { flexGrow: 1, flexBasis: SPACING.lg, minHeight: isTablet ? 128 : phoneButtonHeight }

  return (
    <>
      {!isLandscape && <StatusLine isLarge />}
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        <TakeButton style={buttonStyle} />
        {isLandscape && <StatusLine isLarge={isTablet} style={styles.statusLine} />}
        <MarkButton style={buttonStyle} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  landscapeButtons: { gap: SPACING.sm },
  statusLine: { flex: 3 }
})

import Radio from 'lucide-react-native/icons/radio'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { CameraList } from '#views/components/role-screen/camera-list.jsx'
import { ConsoleLayout } from '#views/components/role-screen/console-layout.jsx'
import { HostBadge } from '#views/components/role-screen/host-badge.jsx'
import { JoinButton } from '#views/components/role-screen/join-button.jsx'
import { MarkButton } from '#views/components/role-screen/mark-button.jsx'
import { RoleGuard } from '#views/components/role-screen/role-guard.jsx'
import { RunningTimecode } from '#views/components/role-screen/running-timecode.jsx'
import { ShootAlerts } from '#views/components/role-screen/shoot-alerts.jsx'
import { TakeButton } from '#views/components/role-screen/take-button.jsx'
import { SegmentStrip } from '#views/components/switcher/segment-strip.jsx'
import { SPACING } from '#views/styles/tokens.js'

export function RemotePage () {
  const hasHost = useSelector((state) => selectHost(state) !== null)

  return (
    <Screen scheme='dark' isScrollable={false}>
      <RoleGuard role='remote' />
      <ConsoleLayout
        roleText='REMOTE'
        panel={
          <View style={styles.panel}>
            <ShootAlerts />
            <SegmentStrip />
            {hasHost && <RunningTimecode isLarge />}
            <View style={styles.buttons}>
              <TakeButton disabled={!hasHost} style={styles.button} />
              <MarkButton style={styles.button} />
            </View>
          </View>
        }
      >
        <ScrollView contentContainerStyle={styles.list}>
          <HostBadge />
          {hasHost
            ? <CameraList />
            : (
              <StatusMessage
                icon={Radio}
                title='Not in a shoot'
                message='Join a Lead Camera or a Deck to control it from here.'
              >
                <JoinButton variant='primary' />
              </StatusMessage>
              )}
        </ScrollView>
      </ConsoleLayout>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.sm },
  panel: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.xl },
  button: { flex: 1, minHeight: 80 }
})

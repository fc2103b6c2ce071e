import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { CameraBadges } from '#views/components/camera/camera-badges.jsx'
import { CameraBar } from '#views/components/camera/camera-bar.jsx'
import { CameraVideo, CameraProblemBoundary } from '#views/components/camera/camera-video.jsx'
import { PhotoButton } from '#views/components/camera/photo-button.jsx'
import { RecordButton } from '#views/components/camera/record-button.jsx'
import { TallyLabel } from '#views/components/camera/tally-frame.jsx'
import { ViewfinderLayout } from '#views/components/camera/viewfinder-layout.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { HostBadge } from '#views/components/role-screen/host-badge.jsx'
import { JoinButton } from '#views/components/role-screen/join-button.jsx'
import { LocalLevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { RoleGuard } from '#views/components/role-screen/role-guard.jsx'
import { SendingBadge } from '#views/components/role-screen/sending-badge.jsx'
import { ShootAlerts } from '#views/components/role-screen/shoot-alerts.jsx'
import { ShootToolbar } from '#views/components/role-screen/shoot-toolbar.jsx'
import { TransferUnlockButton } from '#views/components/vault/transfer-unlock-button.jsx'

export function CameraPage () {
  const [isPhotoMode, setIsPhotoMode] = useState(false)

  return (
    <Screen scheme='dark' edges={[]} isScrollable={false}>
      <RoleGuard role='camera' />
      <ViewfinderLayout
        video={<CameraVideo />}
        toolbar={<ShootToolbar />}
        badges={<><HostBadge /><CameraBadges isPhotoMode={isPhotoMode} /><SendingBadge /></>}
        heading={<TallyLabel isLarge />}
        overlay={
          <CameraProblemBoundary>
            <MonitorReadouts />
            <JoinButton style={styles.joinButton} />
            <TransferUnlockButton style={styles.unlockButton} />
            <ShootAlerts />
          </CameraProblemBoundary>
        }
        shutter={isPhotoMode ? <PhotoButton /> : <RecordButton />}
        strip={<LocalLevelMeter />}
        bar={<CameraBar isPhotoMode={isPhotoMode} onPhotoModeChange={setIsPhotoMode} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  unlockButton: { maxWidth: 220 },
  joinButton: { maxWidth: 160 }
})

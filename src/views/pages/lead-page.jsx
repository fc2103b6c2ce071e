import Grid2x2 from 'lucide-react-native/icons/grid-2x2'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { SLOTS } from '#core/foundation/common/slots.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { CameraBadges } from '#views/components/camera/camera-badges.jsx'
import { CameraBar } from '#views/components/camera/camera-bar.jsx'
import { CameraVideo, CameraProblemBoundary } from '#views/components/camera/camera-video.jsx'
import { PhotoButton } from '#views/components/camera/photo-button.jsx'
import { RecordButton } from '#views/components/camera/record-button.jsx'
import { TallyLabel } from '#views/components/camera/tally-frame.jsx'
import { ViewfinderLayout } from '#views/components/camera/viewfinder-layout.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { AddDeviceButton } from '#views/components/role-screen/add-device-button.jsx'
import { LocalLevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { RoleGuard } from '#views/components/role-screen/role-guard.jsx'
import { ShootAlerts } from '#views/components/role-screen/shoot-alerts.jsx'
import { ShootToolbar } from '#views/components/role-screen/shoot-toolbar.jsx'
import { TransferTray } from '#views/components/role-screen/transfer-tray.jsx'
import { EnlargedPreview } from '#views/components/switcher/enlarged-preview.jsx'
import { PreviewTile } from '#views/components/switcher/preview-tile.jsx'
import { SegmentStrip } from '#views/components/switcher/segment-strip.jsx'
import { SwitcherControls } from '#views/components/switcher/switcher-controls.jsx'
import { SwitcherRail } from '#views/components/switcher/switcher-rail.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useControllers } from '#views/hooks/use-runtime.js'

const PREVIEW_SLOTS = SLOTS.slice(1)

export function LeadPage () {
  const { switcherSettings } = useControllers()
  const { side, isVisible } = useSelector(selectSwitcherSettings)
  const isLandscape = useIsLandscape()
  const [enlargedSlot, setEnlargedSlot] = useState(null)
  const [isPhotoMode, setIsPhotoMode] = useState(false)

  function handleSwitcherToggle () {
    setEnlargedSlot(null)
    setIsPhotoMode(false)
    switcherSettings.updateSettings({ isVisible: !isVisible })
  }

  return (
    <Screen scheme='dark' edges={[]} isScrollable={false}>
      <RoleGuard role='lead' />
      <ViewfinderLayout
        side={side}
        video={<><CameraVideo />{enlargedSlot && <EnlargedPreview slot={enlargedSlot} />}</>}
        toolbar={
          <>
            <ShootToolbar />
            <Button label='Switcher' icon={Grid2x2} isIconOnly isSelected={isVisible} onPress={handleSwitcherToggle} />
          </>
        }
        badges={<CameraBadges isPhotoMode={isPhotoMode} isCompact={isVisible} />}
        previews={isVisible && PREVIEW_SLOTS.map((slot) => (
          <PreviewTile
            key={slot}
            slot={slot}
            isEnlarged={slot === enlargedSlot}
            onPress={() => setEnlargedSlot(slot === enlargedSlot ? null : slot)}
          />
        ))}
        heading={<TallyLabel />}
        overlay={
          <CameraProblemBoundary>
            {enlargedSlot && (
              <Button
                label={`Close preview ${enlargedSlot}`}
                icon={X}
                style={styles.overlayButton}
                onPress={() => setEnlargedSlot(null)}
              />
            )}
            {!enlargedSlot && <><MonitorReadouts /><TransferTray /></>}
            {!enlargedSlot && <AddDeviceButton isSwitcherVisible={isVisible} style={styles.overlayButton} />}
            <ShootAlerts />
          </CameraProblemBoundary>
        }
        rail={isVisible && <SwitcherRail />}
        shutter={!isVisible && (isPhotoMode ? <PhotoButton /> : <RecordButton />)}
        strip={isVisible ? <SegmentStrip /> : <LocalLevelMeter />}
        bar={isVisible
          ? <SwitcherControls side={side} isStacked={!isLandscape} />
          : <CameraBar isPhotoMode={isPhotoMode} onPhotoModeChange={setIsPhotoMode} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  overlayButton: { maxWidth: 200 }
})

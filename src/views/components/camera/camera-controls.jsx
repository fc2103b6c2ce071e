// The controls of the Camera screen, and of the Lead with its switcher hidden. On a phone in portrait the shutter is in
// the bottom bar; otherwise it is in a column at the side.

import { useNavigation } from '@react-navigation/native'
import Images from 'lucide-react-native/icons/images'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsCameraReady } from '#core/capture/camera/camera-slice.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { AdjustButton } from '#views/components/camera-control/adjust-button.jsx'
import { CameraSettingsPanel } from '#views/components/camera-settings/camera-settings-panel.jsx'
import { Button } from '#views/components/common/button.jsx'
import { MonitorPanel } from '#views/components/monitoring/monitor-panel.jsx'
import { PanelButton } from '#views/components/panel/panel-button.jsx'
import { StatusLine } from '#views/components/status-line/status-line.jsx'
import { useIsPortraitPhone } from '#views/hooks/use-is-tablet.js'
import { SPACING } from '#views/styles/tokens.js'

import { PhotoButton } from './photo-button.jsx'
import { RecordButton } from './record-button.jsx'

export function CameraBar (modeProps) {
  const toolProps = useToolProps()
  const proButton = <PanelButton label='Pro' panel={CameraSettingsPanel} {...toolProps} />
  const monitorButton = <PanelButton label='Monitor' panel={MonitorPanel} {...toolProps} />
  const adjustButton = <AdjustButton {...toolProps} />

  if (!useIsPortraitPhone()) {
    return (
      <View style={styles.row}>{proButton}{monitorButton}{adjustButton}<StatusLine style={styles.fill} /></View>
    )
  }
  return (
    <>
      <StatusLine />
      <View style={[styles.row, styles.denseRow]}>
        <View style={styles.toolPair}>{proButton}{monitorButton}</View>
        {modeProps.isPhotoMode ? <PhotoButton /> : <RecordButton />}
        <View style={styles.toolPair}>{adjustButton}<PhotoModeButton {...modeProps} /></View>
      </View>
    </>
  )
}

export function ShutterColumn (modeProps) {
  return !useIsPortraitPhone() && (
    <View style={styles.column}>
      <PhotoModeButton {...modeProps} />
      {modeProps.isPhotoMode ? <PhotoButton /> : <RecordButton />}
      <RecordingsButton />
    </View>
  )
}

/** The Recordings button, which is in the toolbar only on a phone in portrait. */
export function CameraToolbar () {
  return useIsPortraitPhone() && <RecordingsButton />
}

function useToolProps () {
  const isCameraReady = useSelector(selectIsCameraReady)
  return { isCompact: true, disabled: !isCameraReady, style: useIsPortraitPhone() && styles.denseTool }
}

function PhotoModeButton ({ isPhotoMode, onPhotoModeChange }) {
  const toolProps = useToolProps()
  return (
    <Button label='Photo' isSelected={isPhotoMode} onPress={() => onPhotoModeChange(!isPhotoMode)} {...toolProps} />
  )
}

function RecordingsButton () {
  const navigation = useNavigation()
  const isRecording = useSelector(selectIsRecording)
  const handlePress = () => navigation.navigate('Recordings')
  return <Button label='Recordings' icon={Images} isIconOnly disabled={isRecording} onPress={handlePress} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  denseRow: { gap: SPACING.xs },
  // The common minimum width centres the shutter.
  toolPair: { flexGrow: 1, minWidth: 128, flexDirection: 'row', gap: SPACING.xs },
  denseTool: { flexGrow: 1, paddingHorizontal: 0 },
  column: { flex: 1, justifyContent: 'center', gap: SPACING.xl }
})

import { useNavigation } from '@react-navigation/native'
import Images from 'lucide-react-native/icons/images'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsCameraReady } from '#core/capture/camera/camera-slice.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { CameraSettingsSheet } from '#views/components/camera-settings/camera-settings-sheet.jsx'
import { MicrophoneSheet } from '#views/components/camera-settings/microphone-sheet.jsx'
import { Button } from '#views/components/common/button.jsx'
import { SheetButton } from '#views/components/common/sheet-button.jsx'
import { MonitorSheet } from '#views/components/monitoring/monitor-sheet.jsx'
import { RunningTimecode } from '#views/components/role-screen/running-timecode.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { SPACING } from '#views/styles/tokens.js'

/** The bottom bar of the Camera screen, and of the Lead with its switcher hidden. */
export function CameraBar ({ isPhotoMode, onPhotoModeChange }) {
  const navigation = useNavigation()
  const isLandscape = useIsLandscape()
  const isRecording = useSelector(selectIsRecording)
  const isCameraReady = useSelector(selectIsCameraReady)
  const toolProps = { isCompact: true, disabled: !isCameraReady, style: !isLandscape && styles.stretched }

  return (
    <>
      {!isLandscape && <RunningTimecode />}
      <View style={[styles.row, !isLandscape && styles.portraitRow]}>
        <SheetButton label='Pro' sheet={CameraSettingsSheet} sheetProps={{ isPhotoMode }} {...toolProps} />
        <SheetButton label='Monitor' sheet={MonitorSheet} {...toolProps} />
        <SheetButton label='Mic' sheet={MicrophoneSheet} {...toolProps} />
        {isLandscape && <RunningTimecode style={styles.stretched} />}
        <Button label='Photo' isSelected={isPhotoMode} onPress={() => onPhotoModeChange(!isPhotoMode)} {...toolProps} />
        <Button
          label='Recordings'
          icon={Images}
          isIconOnly
          disabled={isRecording}
          onPress={() => navigation.navigate('Recordings')}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  portraitRow: { gap: SPACING.xs },
  stretched: { flexGrow: 1 }
})

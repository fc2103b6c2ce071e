import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCamera, selectIsCameraReady } from '#core/capture/camera/camera-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { VideoTools } from '#views/components/monitoring/video-tools.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { ShootAlerts } from '#views/components/role-screen/shoot-alerts.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'

/** This device's own picture. */
export function CameraVideo () {
  const colors = useColors()
  const { camera: { Preview } } = useServices()
  const status = useSelector((state) => selectCamera(state).status)

  return (
    <>
      <Preview style={StyleSheet.absoluteFill} />
      {status === 'ready' && <VideoTools />}
      {status === 'opening' && (
        <ActivityIndicator aria-label='Starting the camera' color={colors.text} style={StyleSheet.absoluteFill} />
      )}
    </>
  )
}

/** Says why the camera did not open, in place of `children`. The shoot's problems stay in view. */
export function CameraProblemBoundary ({ children }) {
  const { camera } = useControllers()
  const problem = useSelector((state) => selectIsCameraReady(state) ? null : selectCamera(state).problem)
  if (!problem) return children

  return (
    <>
      <ScrollView style={styles.problem}>
        <ProblemAlert problem={problem}><Button label='Try again' onPress={() => camera.openCamera()} /></ProblemAlert>
      </ScrollView>
      <ShootAlerts />
    </>
  )
}

const styles = StyleSheet.create({
  problem: { flexGrow: 0, maxWidth: 480, maxHeight: '100%' }
})

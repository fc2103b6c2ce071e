import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCamera, selectIsCameraReady } from '#core/capture/camera/camera-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

const selectOpenProblem = (state) => selectIsCameraReady(state) ? null : selectCamera(state).problem

/** Says why the camera did not open, in the space of its missing picture. */
export function CameraProblem () {
  const problem = useSelector(selectOpenProblem)

  return problem && (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.content}>
      <ProblemAlert problem={problem}><CameraRetryButton /></ProblemAlert>
    </ScrollView>
  )
}

/** Shows nothing unless the camera failed to open. */
export function CameraRetryButton () {
  const { camera } = useControllers()
  return useSelector(selectOpenProblem) && <Button label='Try again' onPress={() => camera.openCamera()} />
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center', justifyContent: 'center' }
})

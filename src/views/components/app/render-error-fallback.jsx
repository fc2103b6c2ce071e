import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectRole } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { LeaveDialog } from '#views/components/role-screen/leave-dialog.jsx'
import { selectLeaveWarning } from '#views/components/role-screen/leave-warning.js'
import { useControllers } from '#views/hooks/use-runtime.js'

export function RenderErrorMessage ({ children }) {
  return (
    <StatusMessage
      icon={TriangleAlert}
      title='This screen could not be shown'
      message='Any recording is still running, and your takes are kept.'
    >
      {children}
    </StatusMessage>
  )
}

/** A reset reopens the held role's page, which can throw again, so the role can also be left from here. */
export function RenderErrorFallback ({ resetErrorBoundary }) {
  const { session } = useControllers()
  const role = useSelector(selectRole)
  const warning = useSelector(selectLeaveWarning)
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  async function leaveShoot () {
    setIsDialogOpen(false)
    await session.leaveShoot()
    resetErrorBoundary()
  }

  return (
    <SafeAreaView style={styles.container}>
      <ScrollView contentContainerStyle={styles.content}>
        <RenderErrorMessage>
          <Button label='Go back' variant='primary' onPress={() => resetErrorBoundary()} />
          {role && <Button label='Leave the shoot' onPress={warning ? () => setIsDialogOpen(true) : leaveShoot} />}
        </RenderErrorMessage>
      </ScrollView>
      {isDialogOpen && <LeaveDialog warning={warning} onConfirm={leaveShoot} onCancel={() => setIsDialogOpen(false)} />}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 }
})

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { Button } from '#views/components/common/button.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'

export function RenderErrorFallback ({ resetErrorBoundary }) {
  return (
    <StatusMessage
      icon={TriangleAlert}
      title='This screen could not be shown'
      message='Any recording is still running, and your takes are kept.'
    >
      <Button label='Go back' variant='primary' onPress={() => resetErrorBoundary()} />
    </StatusMessage>
  )
}

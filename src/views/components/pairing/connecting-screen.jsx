import { CONNECT_TIMEOUT_MS } from '#core/link/handshake/setup-channel.js'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { quoteName } from '#views/texts/device-labels.js'

import { CountdownBar } from './countdown-bar.jsx'

/** A joiner's wait between picking a host and seeing the code. */
export function ConnectingScreen ({ title, pairingState: { phase, attempt } }) {
  const { pairing } = useControllers()
  const hostName = quoteName(attempt.peer.name)

  return (
    <Screen title={title} footer={<Button label='Cancel' onPress={() => pairing.cancelAttempt()} />}>
      {phase === 'queued' && (
        <StatusMessage isBusy title='Waiting for your turn' message='The host pairs one device at a time.' />
      )}
      {phase === 'connecting' && (
        <StatusMessage isBusy title={`Connecting to ${hostName}`} message='A first connection can take 20 seconds.'>
          <CountdownBar expiresAtUs={attempt.expiresAtUs} durationMs={CONNECT_TIMEOUT_MS} />
        </StatusMessage>
      )}
    </Screen>
  )
}

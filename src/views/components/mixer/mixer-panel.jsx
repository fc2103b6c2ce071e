import MicOff from 'lucide-react-native/icons/mic-off'
import { useSelector } from 'react-redux'

import { selectMixerChannels, selectNeedsHeadphones } from '#core/realtime/mixer/mixer-selectors.js'
import { selectMixer } from '#core/realtime/mixer/mixer-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { CapabilityAlerts } from '#views/components/link/capability-alerts.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { ChannelStrip } from './channel-strip.jsx'

const EMPTY_MESSAGE = 'Each camera in the shoot appears here. Start in Shoot setup.'

export function MixerPanel ({ onClose }) {
  const channels = useSelector(selectMixerChannels)

  return (
    <Panel title='Mixer' onClose={onClose}>
      {channels.length === 0
        ? <StatusMessage icon={MicOff} title='No microphones yet' message={EMPTY_MESSAGE} />
        : <OutputStatus />}
      {channels.some(({ linkState }) => linkState === 'bluetooth') && (
        <ProblemAlert problem={{ code: 'mixer/bluetooth-only' }} />
      )}
      <CapabilityAlerts capability='mixer' />
      {channels.map((channel) => <ChannelStrip key={channel.slot} channel={channel} />)}
    </Panel>
  )
}

function OutputStatus () {
  const { mixer } = useControllers()
  const needsHeadphones = useSelector(selectNeedsHeadphones)
  const { isPaused, outputs } = useSelector(selectMixer)

  if (needsHeadphones) return <ProblemAlert problem={{ code: 'mixer/headphones-needed' }} />
  if (isPaused) {
    return (
      <ProblemAlert problem={{ code: 'mixer/paused' }}>
        <Button
          label={outputs.hasHeadphones ? 'Resume' : 'Resume on the speaker'}
          onPress={() => mixer.resumeMonitoring()}
        />
      </ProblemAlert>
    )
  }
  return (
    <AppText color='textSecondary'>
      {outputs.hasHeadphones
        ? 'Plays in your headphones. Recordings are not affected.'
        : 'Plays on the speaker, which the cameras may pick up.'}
    </AppText>
  )
}

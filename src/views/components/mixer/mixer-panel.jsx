import { useSelector } from 'react-redux'

import { selectMixerChannels, selectMixerProblem, selectNeedsHeadphones } from '#core/realtime/mixer/mixer-selectors.js'
import { selectMixer } from '#core/realtime/mixer/mixer-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { CapabilityAlerts } from '#views/components/link/capability-alerts.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { ChannelStrip } from './channel-strip.jsx'

export function MixerPanel ({ onClose }) {
  const channels = useSelector(selectMixerChannels)

  return (
    <Panel title='Mixer' onClose={onClose}>
      {channels.length === 0
        ? <StatusMessage title='No microphones yet' message='Start in Shoot setup.' />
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
  const { outputs } = useSelector(selectMixer)
  const problem = useSelector(selectMixerProblem)

  if (needsHeadphones) return <ProblemAlert problem={{ code: 'mixer/headphones-needed' }} />
  if (problem) {
    return (
      <ProblemAlert problem={problem}>
        <Button
          label={outputs.hasHeadphones ? 'Resume' : 'Resume on the speaker'}
          onPress={() => mixer.resumeMonitoring()}
        />
      </ProblemAlert>
    )
  }
  return !outputs.hasHeadphones && (
    <AppText variant='caption' color='textSecondary' maxFontSizeMultiplier={1.3}>
      Cameras may pick up the speaker.
    </AppText>
  )
}

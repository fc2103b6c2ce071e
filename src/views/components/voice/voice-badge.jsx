import Ear from 'lucide-react-native/icons/ear'
import EarOff from 'lucide-react-native/icons/ear-off'
import { useSelector } from 'react-redux'

import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { Badge } from '#views/components/common/badge.jsx'

/** Whether this device would act on a spoken command. It shows nothing while voice is off. */
export function VoiceBadge () {
  const { isEnabled, isListening, problem } = useSelector(selectVoice)
  if (isEnabled && problem) return <Badge label='No voice' icon={EarOff} tone='warning' />
  return isListening && <Badge label='Listening' icon={Ear} />
}

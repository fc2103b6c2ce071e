import { useSelector } from 'react-redux'

import { VOICE_LANGUAGES } from '#core/realtime/voice/voice-languages.js'
import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { ListRow } from '#views/components/common/list-row.jsx'

export function VoiceSettingsRow ({ onPress }) {
  const { isEnabled, locale } = useSelector(selectVoice)
  const description = isEnabled ? `On, in ${VOICE_LANGUAGES[locale].name}` : 'Off'
  return <ListRow title='Voice commands' description={description} onPress={onPress} />
}

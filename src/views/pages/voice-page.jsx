import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getCommandWords, VOICE_LANGUAGES } from '#core/realtime/voice/voice-languages.js'
import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { VoiceToggle } from '#views/components/voice/voice-toggle.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

const LANGUAGE_OPTIONS = Object.entries(VOICE_LANGUAGES).map(([value, { name }]) => ({ value, label: name }))
const COMMAND_TEXTS = {
  start: 'Rolls a take',
  stop: 'Stops the take',
  photo: 'Takes a photo on every camera',
  marker: 'Adds a marker'
}

export function VoicePage () {
  const { voice } = useControllers()
  const { isSupported, locale } = useSelector(selectVoice)

  return (
    <Screen title='Voice commands'>
      <VoiceToggle title='Listen during a shoot' description='Works offline. No sound is sent to a server.' />
      <Section title='Language'>
        <OptionGroup
          label='Language'
          options={LANGUAGE_OPTIONS}
          value={locale}
          disabled={!isSupported}
          onChange={(value) => voice.setLocale(value)}
        />
      </Section>
      <Section title='What to say'>
        {Object.entries(getCommandWords(locale)).map(([command, word]) => (
          <View key={command} style={styles.command}>
            <AppText variant='button' style={styles.word}>“{word}”</AppText>
            <AppText style={styles.effect}>{COMMAND_TEXTS[command]}</AppText>
          </View>
        ))}
        <AppText color='textSecondary'>
          Say the word on its own, with a short pause before and after.
          One listening device is enough for the whole shoot.
        </AppText>
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  command: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  word: { minWidth: 104 },
  effect: { flexGrow: 1, flexBasis: 192 }
})

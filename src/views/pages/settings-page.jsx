import { AppText } from '#views/components/common/app-text.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen, TAB_SCREEN_EDGES } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ProSettingsSection } from '#views/components/entitlement/pro-settings-section.jsx'
import { VaultSettingsRow } from '#views/components/vault/vault-settings-row.jsx'
import { VoiceSettingsRow } from '#views/components/voice/voice-settings-row.jsx'

export function SettingsPage ({ navigation }) {
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <AppText role='heading' variant='title'>Settings</AppText>
      <ProSettingsSection />
      <Section title='Shooting'>
        <VoiceSettingsRow onPress={() => navigation.navigate('Voice')} />
        <ListRow
          title='LUTs'
          description='Import .cube files to preview a look while you film.'
          onPress={() => navigation.navigate('Luts')}
        />
      </Section>
      <Section title='This device'>
        <ListRow
          title='Devices'
          description='This device’s name, and the devices paired with it.'
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          title='Recordings'
          description='The full-quality files on this device.'
          onPress={() => navigation.navigate('Recordings')}
        />
        <VaultSettingsRow onPress={() => navigation.navigate('Vault')} />
        <ListRow
          title='Desktop'
          description='Pair a computer, and import full-quality files to it.'
          onPress={() => navigation.navigate('Desktop')}
        />
      </Section>
      <Section title='About'>
        <ListRow
          title='Diagnostics'
          description='A log of errors, connections and formats, to share when something goes wrong.'
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListRow
          title='Privacy policy'
          description='What stays on this device, and what leaves it.'
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      <AppText variant='caption' color='textSecondary'>
        No sign-up and no tracking. Your recordings stay on your devices.
      </AppText>
    </Screen>
  )
}

import { Columns } from '#views/components/common/columns.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { TabScreen } from '#views/components/common/tab-screen.jsx'
import { ProSettingsRow } from '#views/components/entitlement/pro-settings-row.jsx'
import { VaultSettingsRow } from '#views/components/vault/vault-settings-row.jsx'
import { VoiceSettingsRow } from '#views/components/voice/voice-settings-row.jsx'

export function SettingsPage ({ navigation }) {
  const getLinkProps = (routeName) => ({ onPress: () => navigation.navigate(routeName) })

  return (
    <TabScreen title='Settings'>
      <Columns>
        <Section title='Pro and seats'>
          <ProSettingsRow {...getLinkProps('Pro')} />
          <ListRow title='Lend a seat' {...getLinkProps('LendSeat')} />
          <ListRow title='Redeem a seat' {...getLinkProps('RedeemSeat')} />
        </Section>
        <Section title='Shooting'>
          <VoiceSettingsRow {...getLinkProps('Voice')} />
          <ListRow title='LUTs' {...getLinkProps('Luts')} />
        </Section>
        <Section title='This device'>
          <ListRow title='Devices' {...getLinkProps('Devices')} />
          <ListRow title='Recordings' {...getLinkProps('Recordings')} />
          <VaultSettingsRow {...getLinkProps('Vault')} />
          <ListRow title='Desktop' {...getLinkProps('Desktop')} />
        </Section>
        <Section title='About'>
          <ListRow title='Diagnostics' {...getLinkProps('Diagnostics')} />
          <ListRow title='Privacy policy' {...getLinkProps('Privacy')} />
        </Section>
      </Columns>
    </TabScreen>
  )
}

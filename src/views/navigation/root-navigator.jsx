import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useStore } from 'react-redux'

import { selectRole } from '#core/peers/membership/membership-slice.js'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'
import { CameraPage } from '#views/pages/camera-page.jsx'
import { DeckPage } from '#views/pages/deck-page.jsx'
import { DesktopPage } from '#views/pages/desktop-page.jsx'
import { DevicesPage } from '#views/pages/devices-page.jsx'
import { DiagnosticsPage } from '#views/pages/diagnostics-page.jsx'
import { EditorPage } from '#views/pages/editor-page.jsx'
import { HostPairingPage } from '#views/pages/host-pairing-page.jsx'
import { JoinPairingPage } from '#views/pages/join-pairing-page.jsx'
import { LeadPage } from '#views/pages/lead-page.jsx'
import { LendSeatPage } from '#views/pages/lend-seat-page.jsx'
import { LutsPage } from '#views/pages/luts-page.jsx'
import { PrivacyPage } from '#views/pages/privacy-page.jsx'
import { ProPage } from '#views/pages/pro-page.jsx'
import { RecordingsPage } from '#views/pages/recordings-page.jsx'
import { RedeemSeatPage } from '#views/pages/redeem-seat-page.jsx'
import { RemotePage } from '#views/pages/remote-page.jsx'
import { RestoreVaultPage } from '#views/pages/restore-vault-page.jsx'
import { VaultPage } from '#views/pages/vault-page.jsx'
import { VoicePage } from '#views/pages/voice-page.jsx'
import { useColors } from '#views/styles/theme.js'

import { HomeTabs } from './home-tabs.jsx'

const Stack = createNativeStackNavigator()

// An edge swipe must not leave a role screen while a thumb rests on the switcher.
const ROLE_SCREEN_OPTIONS = { gestureEnabled: false, autoHideHomeIndicator: true }

export function RootNavigator ({ navigationRef }) {
  const colors = useColors()
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } }
  // After a restart or a rendering error in a take, the role is already held, and its page opens at once.
  const role = selectRole(useStore().getState())
  const initialState = role ? { routes: [{ name: 'Home' }, { name: ROLE_OPTIONS[role].routeName }] } : undefined

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name='Home' component={HomeTabs} />
        <Stack.Group screenOptions={ROLE_SCREEN_OPTIONS}>
          <Stack.Screen name='Camera' component={CameraPage} />
          <Stack.Screen name='Lead' component={LeadPage} />
          <Stack.Screen name='Deck' component={DeckPage} />
          <Stack.Screen name='Remote' component={RemotePage} />
        </Stack.Group>
        <Stack.Screen name='HostPairing' component={HostPairingPage} />
        <Stack.Screen name='JoinPairing' component={JoinPairingPage} />
        <Stack.Screen name='Editor' component={EditorPage} options={{ gestureEnabled: false }} />
        <Stack.Screen name='Devices' component={DevicesPage} />
        <Stack.Screen name='Recordings' component={RecordingsPage} />
        <Stack.Screen name='Desktop' component={DesktopPage} />
        <Stack.Screen name='Pro' component={ProPage} />
        <Stack.Screen name='LendSeat' component={LendSeatPage} />
        <Stack.Screen name='RedeemSeat' component={RedeemSeatPage} />
        <Stack.Screen name='Voice' component={VoicePage} />
        <Stack.Screen name='Luts' component={LutsPage} />
        <Stack.Screen name='Vault' component={VaultPage} />
        <Stack.Screen name='RestoreVault' component={RestoreVaultPage} />
        <Stack.Screen name='Diagnostics' component={DiagnosticsPage} />
        <Stack.Screen name='Privacy' component={PrivacyPage} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}

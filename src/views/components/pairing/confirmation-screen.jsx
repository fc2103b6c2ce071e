import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'

import { isHostRole } from '#core/foundation/common/roles.js'
import { CONFIRMATION_TIMEOUT_MS } from '#core/link/handshake/pairing-exchange.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'
import { MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'
import { quoteName, ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatCount } from '#views/texts/format.js'

import { CodeDisplay } from './code-display.jsx'
import { CountdownBar } from './countdown-bar.jsx'

// The minimum window height for the tall code box. In a lower window it would push the countdown under the buttons.
const MIN_TALL_WINDOW_HEIGHT = 720

function formatRequest ({ name, role }) {
  if (role === 'desktop') return `${quoteName(name)} wants to import this device’s recordings.`
  return isHostRole(role)
    ? `You are joining the ${ROLE_LABELS[role]} ${quoteName(name)}.`
    : `${quoteName(name)} wants to join as a ${ROLE_LABELS[role]}.`
}

function ConfirmationActions ({ pairing, peerName, hasConfirmed }) {
  const isLandscape = useIsLandscape()
  const colors = useColors()

  return (
    <View style={isLandscape ? styles.columns : styles.actions}>
      <View aria-live='polite' style={isLandscape && styles.column}>
        {!hasConfirmed && <Button label='Confirm' variant='primary' onPress={() => pairing.confirmCode()} />}
        {hasConfirmed && (
          <View style={styles.waiting}>
            <ActivityIndicator color={colors.text} aria-hidden />
            <AppText style={styles.waitingText}>Waiting for {quoteName(peerName)} to confirm</AppText>
          </View>
        )}
      </View>
      <View style={isLandscape && styles.column}>
        <ButtonRow>
          <Button label='Reject' onPress={() => pairing.rejectCode()} />
          <Button label='Codes differ' onPress={() => pairing.reportCodeMismatch()} />
        </ButtonRow>
      </View>
    </View>
  )
}

/** The same screen on the host and the joiner. `controller` takes the answer in place of the pairing controller. */
export function ConfirmationScreen ({ title, pairingState: { phase, attempt, queuedCount }, controller }) {
  const { pairing } = useControllers()
  const isLandscape = useIsLandscape()
  const { height } = useWindowDimensions()
  const { peer, code, expiresAtUs } = attempt
  const footer =
    <ConfirmationActions pairing={controller ?? pairing} peerName={peer.name} hasConfirmed={phase === 'confirmed'} />

  return (
    <Screen title={title} footer={footer}>
      <View style={isLandscape ? styles.columns : styles.rows}>
        <View style={[styles.group, isLandscape && styles.column]}>
          <AppText role='heading' variant='title'>Same code on both screens?</AppText>
          <AppText color='textSecondary'>{formatRequest(peer)} Confirm only if it shows exactly this code.</AppText>
        </View>
        <View style={[styles.group, isLandscape && styles.column]}>
          <CodeDisplay label='Confirmation code' code={code} isTall={height >= MIN_TALL_WINDOW_HEIGHT} />
          <CountdownBar expiresAtUs={expiresAtUs} durationMs={CONFIRMATION_TIMEOUT_MS} />
          {queuedCount > 0 && (
            <AppText color='textSecondary'>{formatCount(queuedCount, 'more device')} waiting</AppText>
          )}
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xl },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  group: { gap: SPACING.md },
  actions: { gap: SPACING.md },
  waiting: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm
  },
  waitingText: { flexShrink: 1 }
})

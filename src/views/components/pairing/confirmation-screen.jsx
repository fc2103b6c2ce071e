import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { isHostRole } from '#core/foundation/common/roles.js'
import { CONFIRMATION_TIMEOUT_MS } from '#core/link/handshake/pairing-exchange.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { quoteName, ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatCount } from '#views/texts/format.js'

import { CodeDisplay } from './code-display.jsx'
import { CountdownBar } from './countdown-bar.jsx'

// The minimum window height for the tall code box. In a lower window it would push the question under the buttons.
const MIN_TALL_WINDOW_HEIGHT = 720

function formatRequest ({ name, role }) {
  if (role === 'desktop') return `${quoteName(name)} wants to import this device’s recordings.`
  return isHostRole(role)
    ? `You are joining the ${ROLE_LABELS[role]} ${quoteName(name)}.`
    : `${quoteName(name)} wants to join as a ${ROLE_LABELS[role]}.`
}

function ConfirmationActions ({ pairing, hasConfirmed }) {
  const isLandscape = useIsLandscape()

  return (
    <View style={isLandscape ? styles.columns : styles.group}>
      <View style={isLandscape && styles.column}>
        <Button
          label={hasConfirmed ? 'Confirmed' : 'Confirm'}
          variant={hasConfirmed ? 'secondary' : 'primary'}
          isBusy={hasConfirmed}
          onPress={() => pairing.confirmCode()}
        />
      </View>
      <View style={isLandscape && styles.column}>
        <ButtonRow>
          <Button label='Reject' isCompact onPress={() => pairing.rejectCode()} />
          <Button label='Codes differ' isCompact onPress={() => pairing.reportCodeMismatch()} />
        </ButtonRow>
      </View>
    </View>
  )
}

/**
 * The same screen on the host and the joiner. The code comes first, so that Confirm is never in view without it.
 * `controller` takes the answer in place of the pairing controller.
 */
export function ConfirmationScreen ({ title, pairingState: { phase, attempt, queuedCount }, controller }) {
  const { pairing } = useControllers()
  const isLandscape = useIsLandscape()
  const { height } = useWindowDimensions()
  const { peer, code, expiresAtUs } = attempt
  const hasConfirmed = phase === 'confirmed'

  return (
    <Screen title={title} footer={<ConfirmationActions pairing={controller ?? pairing} hasConfirmed={hasConfirmed} />}>
      <View style={isLandscape ? styles.columns : styles.rows}>
        <View style={[styles.group, isLandscape && styles.column]}>
          <CodeDisplay label='Confirmation code' code={code} isTall={height >= MIN_TALL_WINDOW_HEIGHT} />
          <CountdownBar expiresAtUs={expiresAtUs} durationMs={CONFIRMATION_TIMEOUT_MS} />
        </View>
        <View aria-live='polite' style={[styles.group, isLandscape && styles.column]}>
          <AppText role='heading' variant='heading'>
            {hasConfirmed ? `Waiting for ${quoteName(peer.name)} to confirm` : 'Same code on both screens?'}
          </AppText>
          {!hasConfirmed && <AppText color='textSecondary'>{formatRequest(peer)}</AppText>}
          {queuedCount > 0 && (
            <AppText color='textSecondary'>{formatCount(queuedCount, 'more device')} waiting</AppText>
          )}
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  group: { gap: SPACING.sm }
})

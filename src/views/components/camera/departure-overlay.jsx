import CircleCheck from 'lucide-react-native/icons/circle-check'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { ScrollView, StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectUpload } from '#core/library/transfers/transfers-slice.js'
import { selectHasHostLeft, selectHost } from '#core/peers/membership/membership-slice.js'
import { selectDepartureState, selectSessionRecordings } from '#core/shoot/session/departure-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { formatTotalSize } from '#views/components/recordings/recording-description.js'
import { selectSendingText } from '#views/components/role-screen/sending-text.js'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { quoteName } from '#views/texts/device-labels.js'
import { formatNumbered } from '#views/texts/format.js'

function describeDeliveredTakes (recordings, hostName) {
  const delivered = recordings.filter(({ status, isProxyDeleted }) => status === 'complete' && !isProxyDeleted)
  const numbers = [...new Set(delivered.map(({ take }) => take.number))].sort((left, right) => left - right)
  if (numbers.length === 0) return `${hostName} is waiting for nothing from this phone.`
  const isRange = numbers.length > 2 && numbers.at(-1) - numbers[0] === numbers.length - 1
  const takesText = isRange ? `Takes ${numbers[0]} to ${numbers.at(-1)}` : formatNumbered('Take', numbers)
  return `${takesText} ${numbers.length === 1 ? 'is' : 'are'} on ${hostName}.`
}

function selectContent (state) {
  const departureState = selectDepartureState(state)
  if (!departureState) return null
  const name = quoteName(selectHost(state).name)
  if (departureState === 'done') {
    const recordings = selectSessionRecordings(state)
    const note = recordings.length > 0 && `The full-quality files (${formatTotalSize(recordings)}) stay on this phone.`
    return { icon: CircleCheck, title: 'Done. You can go', message: describeDeliveredTakes(recordings, name), note }
  }
  const upload = selectUpload(state)
  const details = selectHasHostLeft(state)
    ? { message: `${name} does not have this camera’s copy yet.`, note: 'Tap Last shoot on that phone to send it.' }
    : { message: selectSendingText(state, null) ?? 'Saving the recording', fraction: upload?.fraction ?? 0 }
  return { icon: Hourglass, title: 'Stay nearby', ...details }
}

/** Covers a camera's picture once its host has ended the shoot. */
export function DepartureOverlay ({ topOverflow }) {
  const [styles, colors] = [useStyles(), useColors()]
  const isLargeText = useIsLargeText()
  const content = useSelector(selectContent, shallowEqual)
  if (!content) return null
  const { icon: Icon, title, message, note, fraction } = content

  return (
    <ScrollView
      aria-live='polite'
      style={[StyleSheet.absoluteFill, styles.overlay, { top: -topOverflow }]}
      contentContainerStyle={[styles.content, { paddingTop: topOverflow }]}
    >
      {!isLargeText && <Icon size={40} color={colors.text} />}
      <AppText role='heading' variant='title' style={styles.text}>{title}</AppText>
      <AppText style={styles.text}>{message}</AppText>
      {note && <AppText variant='caption' color='textSecondary' style={styles.text}>{note}</AppText>}
      {fraction !== undefined && <ProgressBar label='Copy sent' fraction={fraction} style={styles.bar} />}
    </ScrollView>
  )
}

const useStyles = createStylesHook((colors) => ({
  overlay: { backgroundColor: colors.surfaceOverlay },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
  text: { textAlign: 'center' },
  bar: { width: '100%', maxWidth: 320 }
}))

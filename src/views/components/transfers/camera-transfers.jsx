import { StyleSheet, View } from 'react-native'

import { listSlotCoverages } from '#core/library/takes/take-coverage.js'
import { isWaitingForShoot } from '#core/library/transfers/transfer-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { TransferUnlockButton } from '#views/components/vault/transfer-unlock-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { formatCoverage } from '#views/texts/coverage-texts.js'

import { formatPercent } from '#views/texts/format.js'
import { OpenShootButton } from './open-shoot-button.jsx'

const COMPACT_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.3 }

function listProblemTexts (cameras) {
  const texts = cameras.filter(({ problem }) => problem).map(({ problem }) => getCodeText(problem))
  return [...new Map(texts.map((text) => [text.title, text])).values()]
}

/**
 * Each camera's progress for one take. Problems and their buttons come first, so that a short list shows them.
 * `isCompact` leaves out the advice, and offers to skip only a stalled camera.
 */
export function CameraTransfers ({ transfer: { take, cameras }, isCompact }) {
  const { takes } = useControllers()
  const skippableCameras =
    cameras.filter(({ isComplete, isSkipped, isStalled }) => isCompact ? isStalled : !isComplete && !isSkipped)

  return (
    <View style={{ gap: isCompact ? SPACING.xs : SPACING.sm }}>
      {listProblemTexts(cameras).map(({ title, message, tone }) => (
        <View key={title} aria-live='polite'>
          <AppText {...isCompact && COMPACT_PROPS} color={tone === 'info' ? 'textSecondary' : 'warning'}>
            {title}
          </AppText>
          {!isCompact && <AppText variant='caption' color='textSecondary'>{message}</AppText>}
        </View>
      ))}
      {isWaitingForShoot({ cameras }) && <OpenShootButton take={take} />}
      <TransferUnlockButton isCompact />
      {[...new Set(skippableCameras.map(({ slot }) => slot))].map((slot) => (
        <Button
          key={slot}
          label={`Continue without camera ${slot}`}
          isCompact
          onPress={() => takes.continueWithoutCamera({ takeId: take.id, slot })}
        />
      ))}
      <View style={styles.bars}>
        {cameras.map((camera) => <CameraProgress key={camera.deviceId} take={take} camera={camera} />)}
      </View>
    </View>
  )
}

/** A camera that has sent everything shows how much of the take that covers. */
function describeProgress (take, { slot, fraction, isComplete, isReceived }) {
  if (!isComplete) return { fraction, text: isReceived ? 'Checking' : formatPercent(fraction) }
  const coverage = listSlotCoverages(take).find((other) => other.slot === slot)
  const hasGap = coverage.extent !== 'full'
  const coveredFraction = hasGap ? coverage.coveredMs / Math.max(1, take.durationMs) : 1
  return { fraction: coveredFraction, text: formatCoverage(coverage), hasGap }
}

function CameraProgress ({ take, camera }) {
  const { fraction, text, hasGap } = describeProgress(take, camera)

  return (
    <View style={styles.row}>
      <AppText {...COMPACT_PROPS}>{camera.slot}</AppText>
      <ProgressBar label={`Take ${take.number}, camera ${camera.slot}`} fraction={fraction} style={styles.bar} />
      <AppText {...COMPACT_PROPS} color={hasGap ? 'warning' : 'textSecondary'} style={styles.value}>{text}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  value: { minWidth: 2 * SPACING.xl, textAlign: 'right' }
})

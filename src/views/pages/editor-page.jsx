import Film from 'lucide-react-native/icons/film'
import { useSelector } from 'react-redux'

import { selectTimeline } from '#core/editing/editor/editor-selectors.js'
import { isTakeEditable, listProxyPaths } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { EditorWorkspace } from '#views/components/editor/editor-workspace.jsx'
import { ExportSheet } from '#views/components/editor/export-sheet.jsx'
import { UnplayableTake } from '#views/components/editor/unplayable-take.jsx'
import { usePlayback } from '#views/components/editor/use-playback.js'
import { VaultGuard } from '#views/components/vault/vault-guard.jsx'
import { useMixerSuspension } from '#views/hooks/use-mixer-suspension.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatFrameDuration } from '#views/texts/format.js'

export function EditorPage ({ route }) {
  useMixerSuspension()
  const take = useSelector((state) => selectTakeById(state, route.params.takeId))
  if (take && isTakeEditable(take) && selectTimeline(take).frameCount > 0) {
    return (
      <VaultGuard
        key={take.id}
        isInVault={take.isInVault}
        paths={listProxyPaths(take.clips)}
        renderStatus={(status) => <Screen scheme='dark' title={`Take ${take.number}`}>{status}</Screen>}
      >
        <TakeEditor take={take} />
      </VaultGuard>
    )
  }

  return (
    <Screen scheme='dark' title={take ? `Take ${take.number}` : 'Editor'}>
      {take
        ? <UnplayableTake take={take} />
        : <StatusMessage icon={Film} title='This take was deleted' message='Go back to choose another.' />}
    </Screen>
  )
}

function TakeEditor ({ take }) {
  const { exporter } = useControllers()
  const playback = usePlayback(take)
  const durationText = formatFrameDuration(selectTimeline(take).frameCount, take.fps)

  function startExport () {
    playback.pause()
    exporter.startExport(take.id)
  }

  return (
    <Screen
      scheme='dark'
      isScrollable={false}
      title={<>Take {take.number} <AppText color='textSecondary'>{durationText}</AppText></>}
      headerAction={<Button label='Export' variant='primary' onPress={startExport} />}
    >
      <EditorWorkspace take={take} playback={playback} />
      <ExportSheet take={take} />
    </Screen>
  )
}

import Film from 'lucide-react-native/icons/film'
import { useSelector } from 'react-redux'

import { selectTimeline } from '#core/editor/editor-selectors.js'
import { selectTakeById } from '#core/takes/takes-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { EditorWorkspace } from '#views/components/editor/editor-workspace.jsx'
import { ExportSheet } from '#views/components/editor/export-sheet.jsx'
import { formatFrameDuration } from '#views/components/editor/frame-text.js'
import { usePlayback } from '#views/components/editor/use-playback.js'
import { VaultGuard } from '#views/components/vault/vault-guard.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

const WAITING_TEXTS = {
  recording: { title: 'Still recording', message: 'This take opens once it has stopped and its copies have arrived.' },
  receiving: {
    title: 'Waiting for the copies',
    message: 'Keep the cameras nearby. This take opens once they have arrived.'
  }
}

export function EditorPage ({ route }) {
  const take = useSelector((state) => selectTakeById(state, route.params.takeId))
  const waitingText = WAITING_TEXTS[take?.status]
  if (take && !waitingText && selectTimeline(take).frameCount > 0) {
    return (
      <VaultGuard
        key={take.id}
        isInVault={take.isInVault}
        paths={take.clips.flatMap(({ proxyPath }) => proxyPath ?? [])}
        renderStatus={(status) => <Screen scheme='dark' title={`Take ${take.number}`}>{status}</Screen>}
      >
        <TakeEditor take={take} />
      </VaultGuard>
    )
  }

  return (
    <Screen scheme='dark' title={take ? `Take ${take.number}` : 'Editor'}>
      {!take && <StatusMessage icon={Film} title='This take was deleted' message='Go back to choose another.' />}
      {waitingText && <StatusMessage isBusy {...waitingText} />}
      {take && !waitingText && (
        <StatusMessage
          icon={Film}
          title='No video in this take'
          message='No camera has sent a picture. If one recorded, bring it nearby and open the shoot on both.'
        />
      )}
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

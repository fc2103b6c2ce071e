import Film from 'lucide-react-native/icons/film'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectJoinedTimeline } from '#core/editing/editor/editor-selectors.js'
import { selectComposition } from '#core/library/projects/projects-slice.js'
import { isTakeEditable, listProxyPaths } from '#core/library/takes/take.js'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { EditorWorkspace } from '#views/components/editor/editor-workspace.jsx'
import { UnplayableTake } from '#views/components/editor/unplayable-take.jsx'
import { usePlayback } from '#views/components/editor/use-playback.js'
import { ExportButtons } from '#views/components/export/export-buttons.jsx'
import { ExportSheet } from '#views/components/export/export-sheet.jsx'
import { EmptyProject } from '#views/components/projects/project-takes-sheet.jsx'
import { VaultGuard } from '#views/components/vault/vault-guard.jsx'
import { useMixerSuspension } from '#views/hooks/use-mixer-suspension.js'
import { formatFrameDuration } from '#views/texts/format.js'
import { getCompositionName } from '#views/texts/take-names.js'

const isPlayable = ({ takes }) => takes.some(isTakeEditable) && selectJoinedTimeline(takes).frameCount > 0

/** `route.params` has a `takeId` or a `projectId`. */
export function EditorPage ({ route: { params } }) {
  useMixerSuspension()
  const composition = useSelector((state) => selectComposition(state, params.projectId ?? params.takeId))
  const renderStatus = (status) =>
    <Screen scheme='dark' title={composition ? getCompositionName(composition) : 'Editor'}>{status}</Screen>
  if (!composition) {
    return renderStatus(
      <StatusMessage icon={Film} title='This take was deleted' message='Go back to choose another.' />
    )
  }
  const { id, project, takes } = composition
  if (!isPlayable(composition)) {
    return renderStatus(project ? <EmptyProject composition={composition} /> : <UnplayableTake take={takes[0]} />)
  }

  const vaultTakes = takes.filter(({ isInVault }) => isInVault)
  const vaultPaths = listProxyPaths(vaultTakes.flatMap(({ clips }) => clips))
  return (
    <VaultGuard key={id} isInVault={vaultTakes.length > 0} paths={vaultPaths} renderStatus={renderStatus}>
      <CompositionEditor composition={composition} />
    </VaultGuard>
  )
}

function CompositionEditor ({ composition }) {
  const playback = usePlayback(composition)
  const timeline = selectJoinedTimeline(composition.takes)

  // A selection belongs to one timeline, so any edit, undo or redo ends it.
  const [selection, setSelection] = useState(null)
  const anchorFrame = selection?.timeline === timeline ? selection.anchorFrame : null
  const toggleSelection = () =>
    setSelection(anchorFrame === null ? { timeline, anchorFrame: playback.getState().frame } : null)

  return (
    <Screen
      scheme='dark'
      isScrollable={false}
      hasOwnNoticeBar
      title={getCompositionName(composition)}
      titleDetail={formatFrameDuration(timeline.frameCount, timeline.fps)}
      headerAction={<ExportButtons composition={composition} playback={playback} anchorFrame={anchorFrame} />}
    >
      <EditorWorkspace
        composition={composition}
        playback={playback}
        anchorFrame={anchorFrame}
        onToggleSelection={toggleSelection}
      />
      <ExportSheet composition={composition} />
    </Screen>
  )
}

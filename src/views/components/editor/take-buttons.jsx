import Bookmark from 'lucide-react-native/icons/bookmark'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal'
import Pencil from 'lucide-react-native/icons/pencil'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useState } from 'react'

import { MAX_NAME_LENGTH } from '#core/library/takes/take-format.js'
import { Button } from '#views/components/common/button.jsx'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'
import { ProjectTakesSheet } from '#views/components/projects/project-takes-sheet.jsx'
import { StarButton } from '#views/components/takes/star-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { AutoCutDialog } from './auto-cut-dialog.jsx'
import { ClipSyncSheet } from './clip-sync-sheet.jsx'
import { MarkerSheet } from './marker-sheet.jsx'
import { ToolRow } from './tool-row.jsx'

/** The tools that open a sheet or a dialog. `take` is the one at the playhead. */
export function TakeButtons (props) {
  const { composition: { project, takes }, take, playback } = props
  const [{ Modal }, setOpenTool] = useState({})
  const getToolProps = (Modal) => ({
    isStacked: true,
    onPress () {
      playback.pause()
      setOpenTool({ Modal })
    }
  })

  return (
    <>
      <ToolRow>
        <Button label='Auto cut' icon={WandSparkles} {...getToolProps(AutoCutDialog)} />
        <Button label='Markers' icon={Bookmark} {...getToolProps(MarkerSheet)} />
        <Button label='Sync' icon={MoveHorizontal} {...getToolProps(ClipSyncSheet)} />
        <Button label='Rename' icon={Pencil} {...getToolProps(RenameDialog)} />
        {project
          ? <Button label='Takes' icon={ListOrdered} {...getToolProps(ProjectTakesSheet)} />
          : <StarButton take={take} isStacked />}
      </ToolRow>
      {Modal && <Modal {...props} takes={takes} onClose={() => setOpenTool({})} />}
    </>
  )
}

function RenameDialog ({ composition: { project }, take, onClose }) {
  const { projects, takes } = useControllers()

  function saveName (name) {
    if (project) projects.renameProject(project.id, name)
    else takes.renameTake(take.id, name)
    onClose()
  }

  return (
    <TextInputDialog
      title={project ? 'Name this project' : `Name take ${take.number}`}
      label='Name'
      initialValue={(project ?? take).name}
      maxLength={MAX_NAME_LENGTH}
      emptyErrorText={project ? 'Enter a name.' : undefined}
      onSave={saveName}
      onCancel={onClose}
    />
  )
}

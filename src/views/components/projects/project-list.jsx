import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAllProjects, selectComposition } from '#core/library/projects/projects-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { MediaSummary } from '#views/components/lists/media-summary.jsx'
import { PagedRows } from '#views/components/lists/paged-rows.jsx'
import { describeProjectStatus, formatEditedLength } from '#views/components/takes/take-description.js'
import { TakeThumbnail } from '#views/components/takes/take-thumbnail.jsx'
import { useVaultBadges } from '#views/components/vault/vault-badge.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatCount, joinDetails } from '#views/texts/format.js'

// The number of projects listed at first. More would push the newest take, which is below them, out of view.
const INITIAL_ROW_COUNT = 3
const PAGE_ROW_COUNT = 20

export const ProjectList = memo(function ProjectList ({ onOpen }) {
  const projects = useSelector(selectAllProjects)

  return projects.length > 0 && (
    <View style={styles.list}>
      <AppText role='heading' variant='label' color='textSecondary'>{formatCount(projects.length, 'project')}</AppText>
      <PagedRows
        items={projects}
        initialCount={INITIAL_ROW_COUNT}
        pageCount={PAGE_ROW_COUNT}
        moreLabel='Show more projects'
        renderItem={(project) => <ProjectRow key={project.id} project={project} onOpen={onOpen} />}
      />
    </View>
  )
})

function ProjectRow ({ project, onOpen }) {
  const { projects } = useControllers()
  const takes = useSelector((state) => selectComposition(state, project.id))?.takes ?? []
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const contentsText = joinDetails(takes.length > 0 && formatEditedLength(takes), formatCount(takes.length, 'take'))
  const status = describeProjectStatus(project, takes)
  const badges = useVaultBadges(takes)
  const removeLabel = `Remove ${project.name}`
  const openDialog = () => setIsDialogOpen(true)

  return (
    <>
      <MediaSummary
        title={project.name}
        aria-label={[project.name, status.text, ...badges.map(({ label }) => label), contentsText].join(', ')}
        badges={badges}
        lines={[{ text: contentsText }, status]}
        leading={<TakeThumbnail take={takes[0]} />}
        action={<Button label={removeLabel} icon={Trash2} variant='plain' isIconOnly onPress={openDialog} />}
        onPress={() => onOpen(project.id)}
      />
      {isDialogOpen && (
        <Dialog
          title={`Remove “${project.name}”?`}
          message='Only the project is removed. Its takes and their edits stay.'
          confirmLabel='Remove'
          isDestructive
          onConfirm={() => projects.removeProject(project.id)}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginBottom: SPACING.lg }
})

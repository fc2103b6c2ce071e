import Film from 'lucide-react-native/icons/film'
import { useCallback, useLayoutEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { sumTakeBytes } from '#core/library/copies/copy-selectors.js'
import { selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { TabScreen } from '#views/components/common/tab-screen.jsx'
import { DayList } from '#views/components/lists/day-list.jsx'
import { SelectButton, SelectionBar } from '#views/components/lists/selection-controls.jsx'
import { ProjectList } from '#views/components/projects/project-list.jsx'
import { DeleteTakesDialog } from '#views/components/takes/delete-takes-dialog.jsx'
import { TakeRow } from '#views/components/takes/take-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { useSelection } from '#views/hooks/use-selection.js'
import { formatBytes, formatCount, joinDetails } from '#views/texts/format.js'

const summarizeTakes = (takes) => joinDetails(formatCount(takes.length, 'take'), formatBytes(sumTakeBytes(takes)))

export function TakesPage ({ navigation }) {
  const takes = useSelector(selectTakesNewestFirst)
  // Oldest first, because Select all gives a project its playing order.
  const selection = useSelection(useMemo(() => takes.filter(({ isStopped }) => isStopped).reverse(), [takes]))
  const { isSelecting, toggleItem, stopSelecting } = selection
  const [idsToDelete, setIdsToDelete] = useState([])
  const takesToDelete = takes.filter(({ id }) => idsToDelete.includes(id))
  const openTake = useCallback((takeId) => navigation.navigate('Editor', { takeId }), [navigation])
  const openProject = useCallback((projectId) => navigation.navigate('Editor', { projectId }), [navigation])
  const requestDelete = useCallback((takeId) => setIdsToDelete([takeId]), [])
  const requestDeleteSelected = () => setIdsToDelete(selection.selectedItems.map(({ id }) => id))
  useLayoutEffect(() => navigation.setOptions({ isTabBarHidden: isSelecting }), [navigation, isSelecting])

  return (
    <TabScreen
      title='Takes'
      headerAction={<SelectButton selection={selection} />}
      isTabBarHidden={isSelecting}
      isScrollable={false}
      footer={isSelecting && (
        <SelectionBar selection={selection} onDelete={requestDeleteSelected}>
          <JoinButton selection={selection} onJoin={openProject} />
        </SelectionBar>
      )}
    >
      <DayList
        data={takes}
        summarizeItems={summarizeTakes}
        renderItem={({ item }) => (
          <TakeRow
            take={item}
            selectionPosition={selection.getPosition(item.id)}
            onOpen={openTake}
            onToggle={toggleItem}
            onDelete={requestDelete}
          />
        )}
        ListHeaderComponent={isSelecting ? null : <ProjectList onOpen={openProject} />}
        ListEmptyComponent={(
          <StatusMessage icon={Film} message='No takes yet — record with a Deck or Lead to collect takes here.'>
            <Button label='Start a shoot' onPress={() => navigation.navigate('Shoot')} />
          </StatusMessage>
        )}
      />
      {takesToDelete.length > 0 && (
        <DeleteTakesDialog takes={takesToDelete} onDelete={stopSelecting} onClose={() => setIdsToDelete([])} />
      )}
    </TabScreen>
  )
}

/** Joins the selected takes in the order of their selection. */
function JoinButton ({ selection: { selectedItems, stopSelecting }, onJoin }) {
  const { projects } = useControllers()
  const [isJoining, setIsJoining] = useState(false)
  const count = selectedItems.length

  async function joinTakes () {
    setIsJoining(true)
    const projectId = await projects.joinTakes(selectedItems.map(({ id }) => id))
    setIsJoining(false)
    if (!projectId) return
    stopSelecting()
    onJoin(projectId)
  }

  const label = count > 1 ? `Join ${count} takes` : 'Join takes'
  return <Button label={label} variant='primary' disabled={count < 2} isBusy={isJoining} onPress={joinTakes} />
}

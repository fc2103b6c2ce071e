import Film from 'lucide-react-native/icons/film'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTakeById, selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen, TAB_SCREEN_EDGES } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { PageList } from '#views/components/lists/page-list.jsx'
import { DeleteTakeDialog } from '#views/components/takes/delete-take-dialog.jsx'
import { TakeRow } from '#views/components/takes/take-row.jsx'
import { SPACING } from '#views/styles/tokens.js'

export function TakesPage ({ navigation }) {
  const takes = useSelector(selectTakesNewestFirst)
  const [takeIdToDelete, setTakeIdToDelete] = useState(null)
  const takeToDelete = useSelector((state) => selectTakeById(state, takeIdToDelete))
  const openTake = useCallback((takeId) => navigation.navigate('Editor', { takeId }), [navigation])

  return (
    <Screen edges={TAB_SCREEN_EDGES} isScrollable={false}>
      <PageList
        data={takes}
        renderItem={({ item }) => <TakeRow take={item} onOpen={openTake} onDelete={setTakeIdToDelete} />}
        ListHeaderComponent={<AppText role='heading' variant='title' style={styles.title}>Takes</AppText>}
        ListEmptyComponent={(
          <StatusMessage icon={Film} message='No takes yet — record with a Deck or Lead to collect takes here.'>
            <Button label='Start a shoot' onPress={() => navigation.navigate('Shoot')} />
          </StatusMessage>
        )}
      />
      {takeToDelete && <DeleteTakeDialog take={takeToDelete} onClose={() => setTakeIdToDelete(null)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.md }
})

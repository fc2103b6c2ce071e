import Palette from 'lucide-react-native/icons/palette'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectAllLuts, selectIsImportingLut, selectLutImportProblem } from '#core/capture/luts/luts-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { PageList } from '#views/components/lists/page-list.jsx'
import { LutRow } from '#views/components/luts/lut-row.jsx'
import { AlertBar } from '#views/components/notices/alert-bar.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

export function LutsPage () {
  const { importLut, dismissProblem } = useControllers().luts
  const luts = useSelector(selectAllLuts)
  const isImporting = useSelector(selectIsImportingLut)
  const problem = useSelector(selectLutImportProblem)
  useEffect(() => dismissProblem, [dismissProblem])

  return (
    <Screen
      title='LUTs'
      isScrollable={false}
      footer={<Button label='Import a LUT' variant='primary' isBusy={isImporting} onPress={() => importLut()} />}
    >
      <PageList
        data={luts}
        renderItem={({ item }) => <LutRow lut={item} />}
        ListEmptyComponent={(
          <StatusMessage
            icon={Palette}
            title='No LUTs yet'
            message={'Import a 3D .cube file of size 17, 33 or 65, then choose it under Monitor on the camera. ' +
              'It changes the viewfinder, never the recording.'}
          />
        )}
      />
      {problem && <AlertBar problem={problem} onDismiss={() => dismissProblem()} />}
    </Screen>
  )
}

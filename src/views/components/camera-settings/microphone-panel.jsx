import Check from 'lucide-react-native/icons/check'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectCameraPreferences } from '#core/capture/camera/camera-slice.js'
import { BUILT_IN_MICROPHONE_ID } from '#core/foundation/services/camera-settings.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { LocalLevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'

const KIND_TEXTS = { builtIn: 'Built-in', usb: 'USB-C or Lightning', wired: 'Wired headset', bluetooth: 'Bluetooth' }

function useMicrophones () {
  const { notices } = useControllers()
  const { camera } = useServices()
  const [microphones, setMicrophones] = useState([])

  useEffect(() => {
    camera.listMicrophones().then(setMicrophones, notices.reportError)
    return camera.onEvent((event) => { if (event.type === 'microphoneChanged') setMicrophones(event.microphones) })
  }, [camera, notices])
  return microphones
}

export function MicrophonePanel ({ onClose }) {
  const colors = useColors()
  const { camera } = useControllers()
  const microphones = useMicrophones()
  const { micId } = useSelector(selectCameraPreferences)
  const activeId = microphones.some(({ id }) => id === micId) ? micId : BUILT_IN_MICROPHONE_ID

  return (
    <Panel title='Microphone' onClose={onClose}>
      <LocalLevelMeter />
      {microphones.map(({ id, name, kind }) => (
        <ListRow
          key={id}
          role='radio'
          aria-checked={id === activeId}
          title={name}
          description={KIND_TEXTS[kind]}
          trailing={<Check size={16} color={id === activeId ? colors.text : 'transparent'} />}
          onPress={() => camera.updateSettings({ micId: id })}
        />
      ))}
      <AppText variant='caption' color='textSecondary'>
        A microphone appears here when you plug it in or connect it.
      </AppText>
    </Panel>
  )
}

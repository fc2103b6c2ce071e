import { useNavigation } from '@react-navigation/native'

import { Dialog } from '#views/components/common/dialog.jsx'

export function UpgradeDialog ({ onClose }) {
  const navigation = useNavigation()

  function openProPage () {
    onClose()
    navigation.navigate('Pro')
  }

  return (
    <Dialog
      title='Lead Camera needs Pro'
      message='Pro adds the Lead Camera, up to four cameras and takes of any length.'
      cancelLabel='Not now'
      confirmLabel='See Pro'
      onCancel={onClose}
      onConfirm={openProPage}
    />
  )
}

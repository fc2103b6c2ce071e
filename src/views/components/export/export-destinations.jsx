import FolderDown from 'lucide-react-native/icons/folder-down'
import Share from 'lucide-react-native/icons/share'

import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Where the finished file is and can go. A photo library takes neither a vault take nor a file without video. */
export function ExportDestinations ({ isInPhotoLibrary, isInFiles, isConfirmingDiscard, isInVault, hasVideo, isBusy }) {
  const { exporter } = useControllers()
  const noun = hasVideo ? 'video' : 'sound file'
  const destinationText = [isInPhotoLibrary && 'your photo library', isInFiles && 'Files'].filter(Boolean).join(' and ')
  const unsavedText = isBusy ? 'Saving…' : `The ${noun} is ready, but not saved yet`

  return (
    <>
      <AppText variant='heading' aria-live='polite'>
        {destinationText ? `Saved to ${destinationText}` : unsavedText}
      </AppText>
      {hasVideo && isInVault && <AppText color='textSecondary'>A vault take stays out of your photo library.</AppText>}
      <ButtonRow>
        {hasVideo && !isInPhotoLibrary && !isInVault && (
          <Button label='Save to photo library' disabled={isBusy} onPress={() => exporter.saveToPhotoLibrary()} />
        )}
        <Button label='Save to Files' icon={FolderDown} disabled={isBusy} onPress={() => exporter.saveToFiles()} />
        <Button label='Share' icon={Share} variant='primary' disabled={isBusy} onPress={() => exporter.shareExport()} />
      </ButtonRow>
      {isConfirmingDiscard && (
        <Dialog
          title={`Discard this ${noun}?`}
          message='It is not saved to your photo library or to Files. Unless you shared it, this is its only copy.'
          cancelLabel='Keep'
          confirmLabel='Discard'
          isDestructive
          onConfirm={() => exporter.discardExport()}
          onCancel={() => exporter.keepExport()}
        />
      )}
    </>
  )
}

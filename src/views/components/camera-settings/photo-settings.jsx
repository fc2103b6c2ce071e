import { useSelector } from 'react-redux'

import {
  selectIsRawExcludedByZoom, selectPhotoConstraints, selectPhotoMegapixels
} from '#core/capture/photos/photos-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

export function PhotoSettings () {
  const { photos } = useControllers()
  const constraints = useSelector(selectPhotoConstraints)
  const megapixels = useSelector(selectPhotoMegapixels)
  const isRawExcludedByZoom = useSelector(selectIsRawExcludedByZoom)
  if (!constraints) return <ProblemAlert problem={{ code: 'photos/unavailable' }} />

  const { settings, options } = constraints
  const getSettingProps = (key) =>
    ({ values: options[key], value: settings[key], onChange: (value) => photos.updateSettings({ [key]: value }) })

  return (
    <>
      <OptionSection title='Photo format' {...getSettingProps('format')}>
        {isRawExcludedByZoom && <AppText variant='caption' color='textSecondary'>RAW needs a zoom of 1.0×.</AppText>}
      </OptionSection>
      <OptionSection title='Size' formatValue={(mp) => `${mp} MP`} {...getSettingProps('mp')}>
        {megapixels !== settings.mp && (
          <AppText variant='caption' color='warning'>During this take a photo has {megapixels} MP.</AppText>
        )}
      </OptionSection>
      <OptionSection title='Aspect' {...getSettingProps('aspect')}>
        {settings.format === 'RAW' && (
          <AppText variant='caption' color='textSecondary'>A RAW file holds the whole sensor.</AppText>
        )}
      </OptionSection>
    </>
  )
}

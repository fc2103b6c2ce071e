import { useSelector } from 'react-redux'

import { SLOTS } from '#core/foundation/common/slots.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { MIN_SHOT_DURATIONS_MS, selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { CapabilityAlerts } from '#views/components/link/capability-alerts.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatSeconds } from '#views/texts/format.js'

const SIDE_TEXTS = { left: 'Left', right: 'Right' }

export function SwitcherSettings () {
  const { switcherSettings } = useControllers()
  const settings = useSelector(selectSwitcherSettings)
  const isLead = useSelector((state) => selectRole(state) === 'lead')
  const getSettingProps = (key) =>
    ({ value: settings[key], onChange: (value) => switcherSettings.updateSettings({ [key]: value }) })

  return (
    <>
      {isLead && (
        <OptionSection
          title='Switcher side'
          values={Object.keys(SIDE_TEXTS)}
          formatValue={(side) => SIDE_TEXTS[side]}
          {...getSettingProps('side')}
        />
      )}
      <OptionSection
        title='Auto: wide camera'
        values={[null, ...SLOTS]}
        formatValue={(slot) => String(slot ?? 'None')}
        {...getSettingProps('wideSlot')}
      >
        <AppText variant='caption' color='textSecondary'>Used when several people speak.</AppText>
        <CapabilityAlerts capability='audio-levels' />
      </OptionSection>
      <OptionSection
        title='Auto: shortest shot'
        values={MIN_SHOT_DURATIONS_MS}
        formatValue={formatSeconds}
        {...getSettingProps('minShotMs')}
      />
    </>
  )
}

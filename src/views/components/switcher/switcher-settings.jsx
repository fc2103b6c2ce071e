import { useSelector } from 'react-redux'

import { selectRole } from '#core/membership/membership-slice.js'
import { MIN_SHOT_DURATIONS_MS, selectSwitcherSettings } from '#core/switcher-settings/switcher-settings-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Section } from '#views/components/common/section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { SLOTS } from './switcher-button.jsx'

const SIDE_OPTIONS = [{ value: 'left', label: 'Left' }, { value: 'right', label: 'Right' }]
const WIDE_OPTIONS = [{ value: null, label: 'None' }, ...SLOTS.map((slot) => ({ value: slot, label: String(slot) }))]
const MIN_SHOT_OPTIONS = MIN_SHOT_DURATIONS_MS.map((value) => ({ value, label: `${value / 1000} s` }))

export function SwitcherSettings () {
  const isLead = useSelector((state) => selectRole(state) === 'lead')

  return (
    <>
      {isLead && <SettingSection name='side' title='Switcher side' options={SIDE_OPTIONS} />}
      <SettingSection name='wideSlot' title='Auto: wide camera' options={WIDE_OPTIONS}>
        <AppText variant='caption' color='textSecondary'>
          Auto switches to the camera nearest whoever is speaking, and to the wide camera when several speak.
        </AppText>
      </SettingSection>
      <SettingSection name='minShotMs' title='Auto: shortest shot' options={MIN_SHOT_OPTIONS} />
    </>
  )
}

function SettingSection ({ name, title, options, children }) {
  const { switcherSettings } = useControllers()
  const value = useSelector((state) => selectSwitcherSettings(state)[name])

  return (
    <Section title={title}>
      <OptionGroup
        label={title}
        options={options}
        value={value}
        onChange={(newValue) => switcherSettings.updateSettings({ [name]: newValue })}
      />
      {children}
    </Section>
  )
}

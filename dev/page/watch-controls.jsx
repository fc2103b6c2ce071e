import { useState } from 'react'
import { useSelector } from 'react-redux'

import { SelectInput } from '#dev/controls/inputs.jsx'
import { getDeviceName } from '#dev/device-models.js'

import { selectPhones } from './phone-selectors.js'
import { WatchScreen } from './watch-screen.jsx'

const DEFAULT_DELAY_MS = 40
const DELAY_CONTROL = {
  label: 'Watch link',
  options: new Map([[DEFAULT_DELAY_MS, 'Good'], [700, 'Slow'], [Infinity, 'Out of range']])
}

export function WatchControls () {
  const phones = useSelector(selectPhones)
  const [phoneNumber, setPhoneNumber] = useState(1)
  const [delayMs, setDelayMs] = useState(DEFAULT_DELAY_MS)
  const phoneControl = {
    label: 'Paired with',
    options: new Map(phones.map((phone) => [phone.number, getDeviceName(phone)]))
  }

  return (
    <fieldset>
      <legend>Watch</legend>
      <WatchScreen key={phoneNumber} phoneNumber={phoneNumber} delayMs={delayMs} />
      <SelectInput control={phoneControl} value={phoneNumber} onChange={setPhoneNumber} />
      <SelectInput control={DELAY_CONTROL} value={delayMs} onChange={setDelayMs} />
    </fieldset>
  )
}

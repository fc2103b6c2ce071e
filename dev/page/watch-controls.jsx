import { useState } from 'react'
import { useSelector } from 'react-redux'

import { SelectInput } from '#dev/controls/inputs.jsx'
import { getDeviceName } from '#dev/device-models.js'

import { selectPhones } from './simulator-slice.js'
import { WatchScreen } from './watch-screen.jsx'

const DELAY_CONTROL = {
  label: 'Watch link',
  options: new Map([[40, 'Good'], [700, 'Slow'], [Infinity, 'Out of range']])
}

export function WatchControls () {
  const phones = useSelector(selectPhones)
  const [phoneNumber, setPhoneNumber] = useState(1)
  const [delayMs, setDelayMs] = useState(40)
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

import { useSelector } from 'react-redux'

import { CONTROL_GROUPS } from '#dev/controls/control-groups.js'
import { getDeviceName } from '#dev/device-models.js'

import { ConfirmButton } from './confirm-button.jsx'
import { selectPhone } from './phone-selectors.js'
import { SidePanel } from './side-panel.jsx'
import { useSimulator } from './simulator-context.js'
import { DEFAULT_PHONE_NUMBERS } from './simulator-slice.js'

export function ControlsPanel ({ phoneNumber }) {
  const { actions, removePhone } = useSimulator()
  const phone = useSelector((state) => selectPhone(state, phoneNumber))
  const name = getDeviceName(phone)

  return (
    <SidePanel title={`${name} controls`} className='controls-panel'>
      {CONTROL_GROUPS.map(({ title, controls }) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {controls.map((control) => (
            <control.Input
              key={control.name}
              control={control}
              phoneNumber={phoneNumber}
              value={phone.controls[control.name]}
              onChange={(value) => actions.setControls({ phoneNumber, values: { [control.name]: value } })}
            />
          ))}
        </fieldset>
      ))}
      {!DEFAULT_PHONE_NUMBERS.includes(phoneNumber) && (
        <ConfirmButton label='Remove' question={`Remove ${name}?`} onConfirm={() => removePhone(phoneNumber)}>
          Its takes and photo library are deleted with it.
        </ConfirmButton>
      )}
    </SidePanel>
  )
}

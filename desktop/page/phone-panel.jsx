import X from 'lucide-react-native/icons/x'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'

import { ActionForm } from './action-form.jsx'
import { CompanionAlert } from './companion-alert.jsx'
import { runAction } from './companion-api.js'
import { OPEN_DESKTOP_STEP } from './companion-texts.js'
import { DirectoryPanel } from './directory-panel.jsx'
import { PhoneRow } from './phone-row.jsx'

const UNAVAILABLE_TEXTS = {
  usbmuxd: 'An iPhone cable needs Apple Devices on Windows, or usbmuxd on Linux.',
  adb: 'An Android cable needs adb on this computer, and USB debugging on the phone.',
  mdns: 'This computer cannot search the network. Type the phone’s address.',
  file: 'The address file could not be read. It needs one address on each line.'
}

export function PhonePanel ({ state, selectedPhone, onSelectPhone }) {
  const { phones, pairing, endpointCodes, typedAddresses, unavailableTransports } = state

  return (
    <>
      <Section title='Phones'>
        {pairing.problem && <CompanionAlert problem={pairing.problem} onDismiss={() => runAction('cancelPairing')} />}
        {phones.map((phone) => (
          <PhoneRow
            key={phone.deviceId}
            phone={phone}
            isSelected={phone === selectedPhone}
            onSelect={() => onSelectPhone(phone === selectedPhone ? null : phone.deviceId)}
          />
        ))}
        {endpointCodes.map((code) => <CompanionAlert key={code} problem={{ code }} />)}
        {phones.length === 0 && <StatusMessage isBusy message='Looking for phones' />}
      </Section>
      {state.groups.some(({ directory }) => directory) && <DirectoryPanel directoryImport={state.directoryImport} />}
      <Section title='Phone not listed?'>
        <AppText color='textSecondary'>{OPEN_DESKTOP_STEP} Connect it by USB cable, or join the same network.</AppText>
        {unavailableTransports.map((name) => (
          <AppText key={name} color='textSecondary'>
            {UNAVAILABLE_TEXTS[name]}
          </AppText>
        ))}
        {typedAddresses.map(({ address, deviceName }) => (
          <ListRow
            key={address}
            title={address}
            description={deviceName ?? 'No answer yet'}
            trailing={
              <Button
                label={`Remove ${address}`}
                icon={X}
                isIconOnly
                onPress={() => runAction('removeAddress', address)}
              />
            }
          />
        ))}
        <ActionForm
          actionName='addAddress'
          label='Or type the address that it shows'
          placeholder='192.168.1.23'
          buttonLabel='Add address'
          maxLength={260}
        />
      </Section>
    </>
  )
}

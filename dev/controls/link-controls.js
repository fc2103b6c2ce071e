import { DEFAULT_LINK_CONDITIONS } from '#dev/relay/relay-protocol.js'

import { SelectInput, ToggleInput } from './inputs.jsx'

export const LINK_CONTROLS = {
  title: 'Radios',
  getDefaults: () => DEFAULT_LINK_CONDITIONS,
  controls: [
    { name: 'isOutOfRange', label: 'Out of range', Input: ToggleInput },
    {
      name: 'bluetooth',
      label: 'Bluetooth',
      Input: SelectInput,
      options: new Map([['on', 'On'], ['off', 'Off'], ['denied', 'Denied']])
    },
    {
      name: 'wifi',
      label: 'Wi-Fi',
      Input: SelectInput,
      options: new Map([['on', 'On'], ['lost', 'Signal lost'], ['denied', 'No Local Network'], ['off', 'Off']])
    },
    {
      name: 'wifiBitsPerSecond',
      label: 'Rate',
      Input: SelectInput,
      options: new Map([100, 20, 5, 1, 0.25].map((megabits) => [megabits * 1e6, `${megabits} Mbit/s`]))
    },
    {
      name: 'delayMs',
      label: 'Delay',
      Input: SelectInput,
      options: new Map([0, 10, 50, 150, 400].map((delayMs) => [delayMs, `${delayMs} ms`]))
    }
  ]
}

import { RangeInput, SelectInput, ToggleInput } from './inputs.jsx'

const BATTERY_PERCENTAGES = [96, 82, 64, 77]

export const POWER_CONTROLS = {
  title: 'Power',
  getDefaults: (phoneNumber) => ({
    batteryPct: BATTERY_PERCENTAGES[phoneNumber - 1] ?? 100,
    isCharging: false,
    thermalState: 'nominal'
  }),
  controls: [
    { name: 'batteryPct', label: 'Battery', Input: RangeInput, min: 1, max: 100, unit: '%' },
    { name: 'isCharging', label: 'Charging', Input: ToggleInput },
    {
      name: 'thermalState',
      label: 'Heat',
      Input: SelectInput,
      options: new Map([['nominal', 'Normal'], ['fair', 'Warm'], ['serious', 'Hot'], ['critical', 'Critical']])
    }
  ]
}

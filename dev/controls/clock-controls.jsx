import { useSimulator } from '#dev/page/simulator-context.js'

import { SelectInput } from './inputs.jsx'

function RebootInput ({ control, onChange }) {
  const { sceneClock } = useSimulator()

  return (
    <div className='control'>
      Restart the whole phone
      <button onClick={() => onChange(Math.floor(sceneClock.getSceneUs() / 1000))}>{control.label}</button>
    </div>
  )
}

export const CLOCK_CONTROLS = {
  title: 'Clock',
  getDefaults: () => ({ rebootSceneMs: null, wallOffsetMs: 0 }),
  controls: [
    {
      name: 'wallOffsetMs',
      label: 'Time of day',
      Input: SelectInput,
      options: new Map([
        [0, 'Correct'], [600, '0.6 s fast'], [300_000, '5 min fast'], [-300_000, '5 min slow'], [-3_600_000, '1 h slow']
      ])
    },
    { name: 'rebootSceneMs', label: 'Reboot', Input: RebootInput, restartsApp: true }
  ]
}

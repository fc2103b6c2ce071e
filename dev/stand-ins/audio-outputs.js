// The `audioOutputs` service on the simulator's controls. The computer has one output, so the second one is heard in
// both ears, and named beside the phone when it opens.

import { openStereoOutput } from '#core/realtime/mixer/stereo-output.js'

const CONTROL_NAMES = ['hasHeadphones', 'hasSecondOutput']
const SECOND_OUTPUT = { id: 'usb', name: 'USB audio interface' }

const convertToOutputs = ({ hasHeadphones, hasSecondOutput }) =>
  ({ hasHeadphones, secondOutputs: hasSecondOutput ? [SECOND_OUTPUT] : [] })

export function createAudioOutputs ({ audio, phone: { controls, showActivity } }) {
  return {
    getOutputs: async () => convertToOutputs(controls.getValues(CONTROL_NAMES)),
    onOutputsChange: (listener) =>
      controls.onValuesChange(CONTROL_NAMES, (values) => listener(convertToOutputs(values))),
    setSecondOutputsEnabled: async () => {},

    async openSecondOutput () {
      const output = await openStereoOutput({ audio })
      showActivity(SECOND_OUTPUT.name)
      return { ...output, setLevels: ({ gain }) => output.setLevels({ gain, pan: 0 }) }
    }
  }
}

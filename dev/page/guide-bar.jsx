import { useActionState } from 'react'
import { useSelector } from 'react-redux'

import { isWindowNarrow } from './phone-layout.js'
import { selectPhone, selectPhones } from './phone-selectors.js'
import { useSimulator } from './simulator-context.js'
import { DEFAULT_PHONE_NUMBERS } from './simulator-slice.js'

const GUIDE_STEPS = {
  pair: {
    title: 'Pair',
    hint: 'Each phone runs the real app. Pair them with this button, or choose a role on each phone.'
  },
  roll: { title: 'Roll', hint: 'Phone 1 runs the shoot. Press Roll on it, and every camera starts on one timecode.' },
  switch: { title: 'Switch', hint: 'Tap 2, then 3, on phone 1 to put those cameras on air. Each tap becomes an edit.' },
  cut: { title: 'Cut', hint: 'Press Cut on phone 1 to end the take.' },
  collect: {
    title: 'Collect',
    hint: 'Each camera is sending its copy to phone 1. Keep the cameras in range, with Wi-Fi on.'
  },
  edit: { title: 'Edit', hint: 'Open the take on phone 1, change the edit if you like, and press Export.' },
  play: {
    title: 'Play',
    hint: 'Open Photo library to play or download the video. On the next take, try Out of range or Restart.'
  }
}

const REACHABLE_CONTROLS = { isOutOfRange: false, isInBackground: false, bluetooth: 'on' }

/** Shows the next step from pairing to export, which is derived from the state of phone 1. */
export function GuideBar () {
  const { actions, setUpShoot } = useSimulator()
  const currentStep = useSelector((state) => selectPhone(state, 1)?.indicators.guideStep ?? 'pair')
  const isRolling = useSelector((state) => selectPhones(state).some(({ indicators }) => indicators.isRolling))

  const [failure, submitSetup, isPending] = useActionState(async () => {
    const values = { ...REACHABLE_CONTROLS, isLandscape: !isWindowNarrow() }
    actions.setControls({ phoneNumber: 1, values: { isPro: true } })
    for (const phoneNumber of DEFAULT_PHONE_NUMBERS) actions.setControls({ phoneNumber, values })
    return setUpShoot(['lead', 'camera', 'camera', 'camera']).then(() => null, (error) => error.message)
  }, null)

  return (
    <form className='guide' action={submitSetup}>
      <button className={currentStep === 'pair' ? 'primary' : undefined} disabled={isPending || isRolling}>
        Set up a four-camera shoot
      </button>
      {failure && !isPending && ['pair', 'roll'].includes(currentStep)
        ? <p role='alert'>The set-up stopped ({failure}). Try again, or restart the phones.</p>
        : <p role='status'>{isPending ? 'Pairing…' : GUIDE_STEPS[currentStep].hint}</p>}
      <ol aria-label='Steps'>
        {Object.entries(GUIDE_STEPS).map(([step, { title }]) => (
          <li key={step} aria-current={step === currentStep ? 'step' : undefined}>{title}</li>
        ))}
      </ol>
    </form>
  )
}

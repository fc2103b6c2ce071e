import { FastForward, Images, Plus, Watch } from 'lucide-react'
import { useTransition } from 'react'
import { useSelector } from 'react-redux'

import { ConfirmButton } from './confirm-button.jsx'
import { selectLibraryItems, selectPhones } from './phone-selectors.js'
import { useSimulator } from './simulator-context.js'
import { MAX_PHONE_COUNT } from './simulator-slice.js'

const SKIP_SECONDS = 30

function AddButton ({ model, label }) {
  const { actions } = useSimulator()
  const isFull = useSelector((state) => selectPhones(state).length >= MAX_PHONE_COUNT)
  const title = isFull ? `The simulator runs up to ${MAX_PHONE_COUNT} devices` : undefined

  return (
    <button aria-label={`Add ${model}`} title={title} disabled={isFull} onClick={() => actions.addPhone(model)}>
      <Plus />{label}
    </button>
  )
}

function PanelButton ({ type, children }) {
  const { actions } = useSimulator()
  const isOpen = useSelector((state) => state.panel?.type === type)

  return <button aria-expanded={isOpen} onClick={() => actions.showPanel(isOpen ? null : { type })}>{children}</button>
}

export function PageHeader () {
  const { sceneClock, resetSimulator } = useSimulator()
  const [isSkipping, startSkip] = useTransition()
  const itemCount = useSelector((state) => selectLibraryItems(state).length)

  return (
    <header className='page-header'>
      <h1>Tallycut<i className='tally-mark' /> <span>simulator</span></h1>
      <AddButton model='phone' label='Phone' />
      <AddButton model='tablet' label='Tablet' />
      <button
        title='Move the clock of every phone ahead'
        disabled={isSkipping}
        onClick={() => startSkip(() => sceneClock.skipAhead(SKIP_SECONDS * 1000))}
      >
        <FastForward />Skip {SKIP_SECONDS} s
      </button>
      <PanelButton type='voiceWatch'><Watch />Voice and watch</PanelButton>
      <PanelButton type='library'><Images />Photo library ({itemCount})</PanelButton>
      <ConfirmButton label='Reset' question='Reset the simulator?' onConfirm={resetSimulator}>
        Every phone loses its paired devices, takes and photo library.
      </ConfirmButton>
    </header>
  )
}

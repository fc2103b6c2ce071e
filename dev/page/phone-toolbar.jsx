import { Power, RotateCwSquare, SlidersHorizontal, WifiOff } from 'lucide-react'
import { useSelector } from 'react-redux'

import { getDeviceName } from '#dev/device-models.js'

import { getToolbarHeight } from './phone-layout.js'
import { useSimulator } from './simulator-context.js'

const TIER_LABELS = { free: 'Free', pro: 'Pro', lent: 'Borrowed Pro' }

function ToolbarButton ({ Icon, label, shortLabel = label, ...props }) {
  return <button aria-label={label} title={label} {...props}><Icon /><span>{shortLabel}</span></button>
}

function formatPhoneStatus ({ controls, indicators }) {
  if (!indicators.isReady) return 'Starting…'
  const statusParts = [TIER_LABELS[indicators.tier], `${controls.batteryPct}%`, indicators.isKeptAwake && 'Awake']
  return indicators.activity ?? statusParts.filter(Boolean).join(' · ')
}

export function PhoneToolbar ({ phone }) {
  const { actions } = useSimulator()
  const { number: phoneNumber, controls } = phone
  const isPanelOpen = useSelector((state) => state.panel?.phoneNumber === phoneNumber)
  const restartApp = () => actions.restartApp(phoneNumber)
  const toggleControl = (name) => actions.setControls({ phoneNumber, values: { [name]: !controls[name] } })

  return (
    <header
      className='phone-toolbar'
      data-row-count={controls.isLandscape ? 1 : 2}
      style={{ height: getToolbarHeight(phone) }}
    >
      <h2>{getDeviceName(phone)} <span>{formatPhoneStatus(phone)}</span></h2>
      <div className='phone-buttons'>
        <ToolbarButton Icon={RotateCwSquare} label='Rotate' onClick={() => toggleControl('isLandscape')} />
        <ToolbarButton
          Icon={WifiOff}
          label='Out of range'
          aria-pressed={controls.isOutOfRange}
          onClick={() => toggleControl('isOutOfRange')}
        />
        <ToolbarButton Icon={Power} label='Restart app' shortLabel='Restart' onClick={restartApp} />
        <ToolbarButton
          Icon={SlidersHorizontal}
          label='More controls'
          shortLabel='More'
          aria-expanded={isPanelOpen}
          onClick={() => actions.showPanel(isPanelOpen ? null : { type: 'controls', phoneNumber })}
        />
      </div>
    </header>
  )
}

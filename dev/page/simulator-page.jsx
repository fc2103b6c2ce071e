import { useSelector } from 'react-redux'

import { ControlsPanel } from './controls-panel.jsx'
import { GuideBar } from './guide-bar.jsx'
import { LibraryPanel } from './library-panel.jsx'
import { NotificationList } from './notification-list.jsx'
import { PageHeader } from './page-header.jsx'
import { PhoneGrid } from './phone-grid.jsx'
import { VoiceWatchPanel } from './voice-watch-panel.jsx'

export function SimulatorPage () {
  const panel = useSelector((state) => state.panel)

  return (
    <div className='page'>
      <PageHeader />
      <GuideBar />
      <div className='workspace'>
        <PhoneGrid />
        {panel?.type === 'controls' && <ControlsPanel phoneNumber={panel.phoneNumber} />}
        {panel?.type === 'library' && <LibraryPanel />}
        {panel?.type === 'voiceWatch' && <VoiceWatchPanel />}
      </div>
      <NotificationList />
    </div>
  )
}

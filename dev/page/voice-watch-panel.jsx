import { SidePanel } from './side-panel.jsx'
import { VoiceControls } from './voice-controls.jsx'
import { WatchControls } from './watch-controls.jsx'

export function VoiceWatchPanel () {
  return (
    <SidePanel title='Voice and watch' className='voice-watch-panel'>
      <VoiceControls />
      <WatchControls />
    </SidePanel>
  )
}

import { PhraseForm } from './phrase-form.jsx'
import { SidePanel } from './side-panel.jsx'
import { WatchControls } from './watch-controls.jsx'

export function VoiceWatchPanel () {
  return (
    <SidePanel title='Voice and watch' className='voice-watch-panel'>
      <PhraseForm />
      <WatchControls />
    </SidePanel>
  )
}

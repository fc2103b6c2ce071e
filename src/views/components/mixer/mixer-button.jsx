import Headphones from 'lucide-react-native/icons/headphones'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useSelector } from 'react-redux'

import { selectHasMixer, selectPlayingChannels } from '#core/realtime/mixer/mixer-selectors.js'
import { PanelButton } from '#views/components/panel/panel-button.jsx'

import { MixerPanel } from './mixer-panel.jsx'

/** Its icon says whether anything is playing. A plain camera has no mixer. */
export function MixerButton () {
  const hasMixer = useSelector(selectHasMixer)
  const isPlaying = useSelector((state) => selectPlayingChannels(state).length > 0)
  return hasMixer && <PanelButton label='Mixer' icon={isPlaying ? Volume2 : Headphones} isIconOnly panel={MixerPanel} />
}

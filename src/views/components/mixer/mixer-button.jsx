import Headphones from 'lucide-react-native/icons/headphones'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useSelector } from 'react-redux'

import { selectHasMixer, selectPlayingChannels } from '#core/realtime/mixer/mixer-selectors.js'
import { SheetButton } from '#views/components/common/sheet-button.jsx'

import { MixerSheet } from './mixer-sheet.jsx'

/** Its icon says whether anything is playing. A plain camera has no mixer. */
export function MixerButton () {
  const hasMixer = useSelector(selectHasMixer)
  const isPlaying = useSelector((state) => selectPlayingChannels(state).length > 0)
  return hasMixer && <SheetButton label='Mixer' icon={isPlaying ? Volume2 : Headphones} isIconOnly sheet={MixerSheet} />
}

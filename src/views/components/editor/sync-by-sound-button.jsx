import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import { useEffect, useState } from 'react'

import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Unmounting it, or giving it another clip, cancels the search. */
export function SyncBySoundButton ({ take, clip }) {
  const { audioAlignment } = useControllers()
  const [syncedClipId, setSyncedClipId] = useState(null)
  const takeId = take.id
  const isBusy = syncedClipId === clip.id
  const hasReference = take.clips.some(({ slot, proxyPath }) => proxyPath && slot !== clip.slot)

  useEffect(() => {
    if (!isBusy) return
    const abortController = new AbortController()
    audioAlignment.syncClip(takeId, syncedClipId, { signal: abortController.signal })
      .then(() => setSyncedClipId((clipId) => clipId === syncedClipId ? null : clipId))
    return () => abortController.abort()
  }, [audioAlignment, isBusy, syncedClipId, takeId])

  return (
    <Button
      label='Sync by sound'
      icon={AudioWaveform}
      isBusy={isBusy}
      disabled={!hasReference}
      onPress={() => setSyncedClipId(clip.id)}
    />
  )
}

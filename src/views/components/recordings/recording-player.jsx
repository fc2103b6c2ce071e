import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { serializeError } from '#core/foundation/common/app-error.js'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useMediaUri } from '#views/hooks/use-media-uri.js'
import { useMixerSuspension } from '#views/hooks/use-mixer-suspension.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'

import { PhotoViewer } from './photo-viewer.jsx'

// A photo that was recovered after a kill has no stored size.
const DEFAULT_ASPECT_RATIO = 4 / 3

export function RecordingPlayer ({ recording: { type, path, width, height } }) {
  const { videoPlayer: { FilePlayer } } = useServices()
  const colors = useColors()
  const maxHeight = useWindowDimensions().height / 2
  const [problem, setProblem] = useState(null)
  const [Viewer, failureCode] =
    type === 'photo' ? [PhotoViewer, 'photos/unviewable'] : [FilePlayer, 'recordings/unplayable']
  const aspectRatio = width / height || DEFAULT_ASPECT_RATIO
  const reportError = (error) => setProblem(serializeError(error, failureCode))
  const uri = useMediaUri(path, reportError)
  useMixerSuspension()

  if (problem) return <ProblemAlert problem={problem} />

  return (
    <View style={{ width: '100%', maxHeight, aspectRatio, backgroundColor: colors.letterbox }}>
      {uri && <Viewer uri={uri} onError={reportError} />}
    </View>
  )
}

import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { serializeError } from '#core/common/app-error.js'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useMediaUri } from '#views/hooks/use-media-uri.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'

export function RecordingPlayer ({ recording: { path, width, height } }) {
  const { videoPlayer: { FilePlayer } } = useServices()
  const colors = useColors()
  const maxHeight = useWindowDimensions().height / 2
  const [problem, setProblem] = useState(null)
  const reportError = (error) => setProblem(serializeError(error, 'recordings/unplayable'))
  const uri = useMediaUri(path, reportError)

  if (problem) return <ProblemAlert problem={problem} />

  return (
    <View style={{ width: '100%', maxHeight, aspectRatio: width / height, backgroundColor: colors.letterbox }}>
      {uri && <FilePlayer uri={uri} onError={reportError} />}
    </View>
  )
}

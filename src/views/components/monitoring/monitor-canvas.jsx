import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsCameraReady } from '#core/capture/camera/camera-slice.js'
import { useControllers } from '#views/hooks/use-runtime.js'

function disposePictures (pictures) {
  for (const picture of pictures) picture.dispose()
}

/** Shows one output of the monitoring controller, and is the only view that renders for a frame. */
export function MonitorCanvas (props) {
  const isFocused = useIsFocused()
  const isCameraReady = useSelector(selectIsCameraReady)
  const hasFrames = isCameraReady || Boolean(props.source)
  return isFocused && hasFrames && props.width > 0 && props.height > 0 && <SubscribedCanvas {...props} />
}

function SubscribedCanvas ({ kind, source, isThumbnail, label, width, height, gap = 0, style }) {
  const { monitoring } = useControllers()
  const [result, setResult] = useState(null)
  // Oldest first. React may skip a picture, and the view holds its picture until it is given another.
  const picturesRef = useRef([])

  useEffect(() => monitoring.subscribeOutput({ kind, source, isThumbnail, width, height, gap }, (nextResult) => {
    if (nextResult) picturesRef.current.push(nextResult.picture)
    setResult(nextResult)
  }), [monitoring, kind, source, isThumbnail, width, height, gap])
  useEffect(() => {
    if (result) disposePictures(picturesRef.current.splice(0, picturesRef.current.indexOf(result.picture)))
  }, [result])
  useEffect(() => () => disposePictures(picturesRef.current.splice(0)), [])

  return result && (
    <View role='img' aria-label={label} style={style}>
      <result.PictureView picture={result.picture} style={{ width, height }} />
    </View>
  )
}

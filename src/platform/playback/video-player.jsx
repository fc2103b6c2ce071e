// The `videoPlayer` service on react-native-video. The `audio` service owns the audio session and focus.

import { useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import Video, { SelectedTrackType } from 'react-native-video'

import { createPlayerHandle } from './player-handle.js'

const NO_TRACK = { type: SelectedTrackType.DISABLED }
// Android draws on a SurfaceView, which ignores opacity, so a hidden player is moved off the screen.
const HIDDEN_STYLE = { transform: [{ translateX: 10_000 }] }
// ExoPlayer would otherwise hold 50 s of each file in the Java heap.
const BUFFER_CONFIG = {
  minBufferMs: 2000,
  maxBufferMs: 4000,
  bufferForPlaybackMs: 100,
  bufferForPlaybackAfterRebufferMs: 100
}

export function createVideoPlayer ({ clock, audio, logger }) {
  function Player ({ uri, isVisible, onLoad, onError }) {
    const videoRef = useRef(null)
    const handleRef = useRef(null)
    const [source] = useState({ uri, bufferConfig: BUFFER_CONFIG })
    const [motion, setMotion] = useState({ paused: true, rate: 1 })

    function handleLoad () {
      handleRef.current = createPlayerHandle({
        clock,
        platform: Platform.OS,
        getControls: () => videoRef.current,
        // Android refuses rate 0, and on iOS a change of rate restarts a paused player.
        setRate: (rate) => setMotion((previous) => ({ paused: rate === 0, rate: rate || previous.rate }))
      })
      onLoad(handleRef.current)
    }

    return (
      <Video
        ref={videoRef}
        source={source}
        style={[StyleSheet.absoluteFill, !isVisible && HIDDEN_STYLE]}
        resizeMode='contain'
        muted
        disableFocus
        selectedAudioTrack={NO_TRACK}
        automaticallyWaitsToMinimizeStalling={false}
        {...motion}
        onLoad={handleLoad}
        onSeek={() => handleRef.current?.handleSeek()}
        onError={onError}
      />
    )
  }

  function FilePlayer ({ uri, onError }) {
    useEffect(() => {
      const leasePromise = audio.acquireContext()
        .catch((error) => { logger.warn('FilePlayer has no audio session', error) })
      return () => { leasePromise.then((lease) => lease?.release()) }
    }, [])

    return (
      <Video
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        resizeMode='contain'
        controls
        disableFocus
        onError={onError}
      />
    )
  }

  return { Player, FilePlayer }
}

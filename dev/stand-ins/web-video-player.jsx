// The `videoPlayer` service on a video element.

import { useLayoutEffect, useRef } from 'react'

import { getExactFps } from '#core/foundation/timecode/frame-rate.js'

// The position within a frame to seek to. Chromium shows a neighbouring frame after a seek to its start or middle.
const SEEK_BIAS_FRAMES = 0.25
const VIDEO_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'contain' }

function createHandle (video, onError) {
  return {
    getPositionUs: async () => Math.round(video.currentTime * 1e6),

    seekToFrame: (frame, fps) => new Promise((resolve) => {
      video.addEventListener('seeked', resolve, { once: true })
      video.currentTime = (frame + SEEK_BIAS_FRAMES) / getExactFps(fps)
    }),

    setRate (rate) {
      // `play` would rewind a video that has ended.
      if (rate === 0 || video.ended) return video.pause()
      video.playbackRate = rate
      // A pause before playback has begun rejects with AbortError.
      video.play().catch((error) => { if (error.name !== 'AbortError') onError(error) })
    }
  }
}

function Player ({ uri, isVisible, onLoad, onError }) {
  const videoRef = useRef(null)
  // A removed element would go on loading `uri` after its release.
  useLayoutEffect(() => {
    const video = videoRef.current
    video.src = uri
    return () => {
      video.removeAttribute('src')
      video.load()
    }
  }, [uri])

  return (
    <video
      ref={videoRef}
      muted
      playsInline
      preload='auto'
      aria-hidden={!isVisible}
      style={{ ...VIDEO_STYLE, opacity: isVisible ? 1 : 0 }}
      onLoadedData={({ target }) => onLoad(createHandle(target, onError))}
      onError={({ target }) => onError(target.error)}
    />
  )
}

function FilePlayer ({ uri, onError }) {
  return (
    <video
      src={uri}
      controls
      autoPlay
      playsInline
      style={VIDEO_STYLE}
      onError={({ target }) => onError(target.error)}
    />
  )
}

export const webVideoPlayer = { Player, FilePlayer }

// react-native-video 6.19.3's view and module, after RCTVideo.swift and ReactExoplayerView.java. A player opens its
// file with ffprobe and then only keeps time. The patched library never changes the audio session.

import { clampValue } from '#core/foundation/common/numbers.js'

const LOAD_LATENCY_MS = 50
const SEEK_LATENCY_MS = 20
const VIEW_CONFIG = {
  props: ['src', 'paused', 'rate', 'muted', 'controls', 'resizeMode'],
  directEvents: ['onVideoLoad', 'onVideoError', 'onVideoSeek']
}

export function installVideoView ({ host, phone, clock }) {
  function createPlayer (view) {
    const props = { ...view.props }
    let durationSeconds = 0
    let anchor = { positionSeconds: 0, atUs: 0, rate: 0 }

    const getPositionSeconds = () =>
      clampValue(
        anchor.positionSeconds + anchor.rate * (clock.getMonotonicUs() - anchor.atUs) / 1e6, 0, durationSeconds
      )
    const emitEvent = (name, body) => { if (phone.players.has(player)) view.emitEvent(name, body) }

    function setPosition (positionSeconds) {
      anchor = { positionSeconds, atUs: clock.getMonotonicUs(), rate: props.paused ? 0 : props.rate ?? 1 }
    }

    function handleLoad ({ duration, width, height }) {
      durationSeconds = duration
      setPosition(0)
      const naturalSize = { width, height, orientation: height > width ? 'portrait' : 'landscape' }
      emitEvent('onVideoLoad', { currentTime: 0, duration, naturalSize, audioTracks: [], textTracks: [] })
    }

    function loadSource () {
      player.filePath = host.device.resolveLocation(props.src.uri)
      phone.encoders.probeVideo(player.filePath).then(
        (video) => clock.scheduleTimeout(() => handleLoad(video), LOAD_LATENCY_MS),
        ({ message }) => emitEvent('onVideoError', { error: { errorString: message } })
      )
    }

    const player = {
      view,
      getPositionSeconds,
      unmount: () => phone.players.delete(player),
      updateProps (changedProps) {
        const previousUri = props.src.uri
        Object.assign(props, changedProps)
        setPosition(getPositionSeconds())
        if (props.src.uri !== previousUri) loadSource()
      },
      seekToPosition (seekTime) {
        // iOS reports no seek to the current position.
        if (phone.platform === 'ios' && seekTime === getPositionSeconds()) return
        setPosition(seekTime)
        clock.scheduleTimeout(
          () => emitEvent('onVideoSeek', { currentTime: getPositionSeconds(), seekTime }), SEEK_LATENCY_MS
        )
      }
    }
    phone.players.add(player)
    loadSource()
    return player
  }

  host.registerView('RCTVideo', createPlayer, VIEW_CONFIG)
  host.registerModule('VideoManager', {
    seekCmd (viewTag, seekTime) { host.findView(viewTag)?.seekToPosition(seekTime) },
    getCurrentPosition: async (viewTag) => host.findView(viewTag)?.getPositionSeconds() ?? 0
  })
}

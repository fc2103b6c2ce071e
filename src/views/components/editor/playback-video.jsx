import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { findProxyClip } from '#core/editing/editor/proxy-errors.js'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { useMediaUri } from '#views/hooks/use-media-uri.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { usePlaybackValue } from './use-playback.js'

/**
 * The video at the playhead: a stack of players, of which playback shows one. `controls` lie on its edges, except while
 * a failure's message needs that space, and `children` lie above both.
 */
export function PlaybackVideo ({ playback, clips, style, controls, children }) {
  const styles = useStyles()
  const colors = useColors()
  const players = usePlaybackValue(playback, (state) => state.players)
  const visiblePlayer = players.find(({ isVisible }) => isVisible)
  const failedClip = visiblePlayer?.hasFailed && findProxyClip({ clips }, visiblePlayer.path)

  return (
    <View style={[styles.video, style]}>
      {players.map((player) => <ProxyPlayer key={player.id} playback={playback} {...player} />)}
      {!visiblePlayer && <ActivityIndicator aria-label='Loading the video' color={colors.text} />}
      {failedClip && (
        <View style={[StyleSheet.absoluteFill, styles.video]}>
          <StatusMessage {...getCodeText({ code: 'editor/player-failed', params: { slot: failedClip.slot } })} />
        </View>
      )}
      {!failedClip && controls}
      {children}
    </View>
  )
}

function ProxyPlayer ({ playback, id, path, isVisible }) {
  const { Player } = useServices().videoPlayer
  const handleError = (cause) => playback.reportPlayerError(id, cause)
  const uri = useMediaUri(path, handleError)

  return uri && (
    <Player
      uri={uri}
      isVisible={isVisible}
      onLoad={(handle) => playback.attachPlayer(id, handle)}
      onError={handleError}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  video: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.letterbox }
}))

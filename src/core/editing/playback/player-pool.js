// Shows a render plan's video on a few muted players. The player of an upcoming item already runs, hidden, before its
// cut, so a switch only changes which player is visible. A player is never revealed before it has reached its frame.

import { sliceByRange } from '#core/foundation/common/sorted-search.js'
import { createPlayerDriver } from './player-driver.js'

const MAX_PLAYER_COUNT = 4
const MAX_ACTIVE_PLAYER_COUNT = MAX_PLAYER_COUNT - 1
const PREROLL_SECONDS = 1.5

/** `onChange` receives `{ id, path, isVisible, hasFailed }` for each player that the view must mount. */
export function createPlayerPool ({ clock, logger, fps, onChange }) {
  // Most recently used first. `frameOffset` is the source frame less the output frame.
  let players = []
  let activePlayers = []
  let visiblePlayer = null
  let nextPlayerId = 1
  let publishedJson = '[]'
  let target = { items: [], position: 0, isRunning: false, speed: 1 }

  function assignPlayer (item, assignedPlayers) {
    const frameOffset = item.sourceStartFrame - item.outputStartFrame
    const candidates = [...assignedPlayers, ...players].filter(({ path }) => path === item.path)
    const player = candidates.find((candidate) => candidate.frameOffset === frameOffset) ??
      candidates.find((candidate) => !assignedPlayers.includes(candidate)) ??
      { id: nextPlayerId++, path: item.path, hasFailed: false }
    if (player.frameOffset !== frameOffset || !activePlayers.includes(player)) player.isAligned = false
    player.frameOffset = frameOffset
    if (!assignedPlayers.includes(player)) assignedPlayers.push(player)
  }

  function updatePlayers () {
    const { items, position, speed } = target
    const prerollFrameCount = PREROLL_SECONDS * speed * fps
    const assignedPlayers = []
    for (const item of sliceByRange(items, 'outputStartFrame', position, position + prerollFrameCount)) {
      if (assignedPlayers.length < MAX_ACTIVE_PLAYER_COUNT) assignPlayer(item, assignedPlayers)
    }
    activePlayers = assignedPlayers
    for (const player of activePlayers) player.isAligned ||= player.hasFailed || player.driver?.isPausedOnTarget()
    if (activePlayers[0]?.isAligned) visiblePlayer = activePlayers[0]
    players = [...new Set([...activePlayers, visiblePlayer, ...players])].filter(Boolean).slice(0, MAX_PLAYER_COUNT)
    for (const player of players) player.driver?.alignPlayer()
    publishPlayers()
  }

  function publishPlayers () {
    const descriptions = players
      .map(({ id, path, hasFailed }) => ({ id, path, hasFailed, isVisible: id === visiblePlayer?.id }))
      .sort((left, right) => left.id - right.id)
    const json = JSON.stringify(descriptions)
    if (json === publishedJson) return
    publishedJson = json
    onChange(descriptions)
  }

  function getPlayerTarget (player) {
    if (!activePlayers.includes(player)) return null
    const position = target.position + player.frameOffset
    return { position: Math.max(0, position), isRunning: target.isRunning && position >= 0, speed: target.speed }
  }

  function changePlayer (playerId, createChanges) {
    const player = players.find(({ id }) => id === playerId)
    if (!player) return
    Object.assign(player, createChanges(player))
    updatePlayers()
  }

  function reportPlayerError (playerId, cause) {
    logger.warn(`video player ${playerId} failed`, cause)
    changePlayer(playerId, () => ({ hasFailed: true, driver: null }))
  }

  return {
    reportPlayerError,

    /** `position` is a fractional output frame in the video `items`, which advances at `speed` if `isRunning`. */
    setTarget (nextTarget) {
      target = nextTarget
      updatePlayers()
    },

    attachPlayer: (playerId, handle) => changePlayer(playerId, (player) => ({
      driver: createPlayerDriver({
        handle,
        clock,
        fps,
        getTarget: () => getPlayerTarget(player),
        onAligned: () => changePlayer(playerId, () => ({ isAligned: true })),
        onError: (cause) => reportPlayerError(playerId, cause)
      })
    }))
  }
}

// The command words of each language, and the few forms in which a transcript counts as one.

import { mapValues } from '#core/foundation/common/objects.js'

/** By locale. The first word of a command is the one to say; the others are spellings that sound the same. */
export const VOICE_LANGUAGES = {
  'en-US': {
    name: 'English (US)',
    words: { start: ['action'], stop: ['cut'], photo: ['cheese'], marker: ['mark', 'marc'] }
  },
  'en-GB': {
    name: 'English (UK)',
    words: { start: ['action'], stop: ['cut'], photo: ['cheese'], marker: ['mark', 'marc'] }
  },
  'de-DE': {
    name: 'Deutsch',
    words: { start: ['Action'], stop: ['Schnitt'], photo: ['Cheese'], marker: ['Marke', 'Marker'] }
  },
  'es-ES': { name: 'Español', words: { start: ['acción'], stop: ['corten'], photo: ['patata'], marker: ['marca'] } },
  'fr-FR': {
    name: 'Français',
    words: { start: ['action'], stop: ['coupez', 'couper', 'coupé'], photo: ['ouistiti'], marker: ['marque', 'marc'] }
  },
  'it-IT': { name: 'Italiano', words: { start: ['azione'], stop: ['taglia'], photo: ['sorridi'], marker: ['segna'] } },
  'pt-BR': { name: 'Português', words: { start: ['ação'], stop: ['corta'], photo: ['xis', 'x'], marker: ['marca'] } }
}

// By language, as in "and action" and "and cut".
const LEAD_IN_WORDS = { en: 'and', de: 'und', es: 'y', fr: 'et', it: 'e', pt: 'e' }
// "And Mark" and "Mark, Mark" are ordinary speech.
const TAKE_COMMANDS = ['start', 'stop']

const DIACRITICS = /[\u0300-\u036f]/g
const PUNCTUATION = /[.,;:!?¡¿…"“”„«»]/g

const normalizeText = (text) =>
  text.normalize('NFD').replace(DIACRITICS, '').replace(PUNCTUATION, ' ').trim().toLowerCase()

/** Returns `{ start, stop, photo, marker }`: the word to say for each command. */
export const getCommandWords = (locale) => mapValues(VOICE_LANGUAGES[locale].words, ([word]) => word)

/** Returns `start`, `stop`, `photo`, `marker` or null. Roll and Cut may follow an "and", and be repeated. */
export function matchCommand (transcript, locale) {
  const { words } = VOICE_LANGUAGES[locale]
  const tokens = normalizeText(transcript).split(/\s+/)
  const commandTokens = tokens[0] === LEAD_IN_WORDS[locale.slice(0, 2)] ? tokens.slice(1) : tokens
  const isMatch = (command) => commandTokens.length > 0 && (tokens.length === 1 || TAKE_COMMANDS.includes(command)) &&
    commandTokens.every((token) => words[command].some((word) => normalizeText(word) === token))
  return Object.keys(words).find(isMatch) ?? null
}

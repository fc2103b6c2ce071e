// The command words of each language, and the rule that a transcript must be one of them and nothing else.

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

const DIACRITICS = /[\u0300-\u036f]/g
const PUNCTUATION = /[.,;:!?¡¿…"“”„«»]/g

const normalizeText = (text) =>
  text.normalize('NFD').replace(DIACRITICS, '').replace(PUNCTUATION, ' ').trim().toLowerCase()

/** Returns `{ start, stop, photo, marker }`: the word to say for each command. */
export const getCommandWords = (locale) =>
  Object.fromEntries(Object.entries(VOICE_LANGUAGES[locale].words).map(([command, [word]]) => [command, word]))

/** Returns `start`, `stop`, `photo`, `marker` or null. */
export function matchCommand (transcript, locale) {
  const { words } = VOICE_LANGUAGES[locale]
  const text = normalizeText(transcript)
  return Object.keys(words).find((command) => words[command].some((word) => normalizeText(word) === text)) ?? null
}

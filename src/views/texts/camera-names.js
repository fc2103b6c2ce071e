// Shortens camera names so that they stay distinct.

import { TEXT_VARIANTS } from '#views/styles/tokens.js'

// Every glyph of Commit Mono advances by 0.6 em.
const CHARACTER_WIDTH = 0.6 * TEXT_VARIANTS.caption.fontSize

function measureCommonPrefix (characters, otherName) {
  const otherCharacters = [...otherName]
  const index = characters.findIndex((character, index) => character !== otherCharacters[index])
  return index === -1 ? characters.length - 1 : index
}

/**
 * Returns `name` for a caption of `width` dp that is truncated at its end. If that would hide where it differs from
 * another of `names`, its start is dropped instead: "Interview host" becomes "…host". A `width` of 0 is unmeasured.
 */
export function abbreviateName ({ name, names, width }) {
  const characters = [...name]
  const maxLength = Math.floor(width / CHARACTER_WIDTH)
  const prefixLength =
    Math.max(0, ...names.filter((other) => other !== name).map((other) => measureCommonPrefix(characters, other)))
  if (width <= 0 || characters.length <= maxLength || prefixLength < Math.max(1, maxLength - 3)) return name

  const wordIndex = characters.lastIndexOf(' ', prefixLength) + 1
  const startIndex = prefixLength - wordIndex < maxLength - 3 ? wordIndex : prefixLength
  return `…${characters.slice(startIndex).join('')}`
}

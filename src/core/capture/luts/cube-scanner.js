// Reads the lines of .cube text in order, without splitting it. Any line ending, any spacing, blank lines and comments
// are accepted. Every pattern runs in linear time.

const NUMBER = '([-+.\\deE]+)'
const SPACE = '[ \\t\\xa0]'

export function createCubeScanner (text) {
  const rowPattern = new RegExp(`\\s*${NUMBER}${SPACE}+${NUMBER}${SPACE}+${NUMBER}${SPACE}*(?![^#\\r\\n])`, 'y')
  const linePattern = /\s*([^\r\n]*)/y
  const commentPattern = /\s*#[^\r\n]*/y
  let offset = 0

  /** Advances `offset` past comment lines. Returns true if it skipped at least one. */
  function skipComments () {
    const startOffset = commentPattern.lastIndex = offset
    while (commentPattern.test(text)) offset = commentPattern.lastIndex
    return offset > startOffset
  }

  return {
    /** Returns the next line that is not a comment, or '' at the end of the text. */
    readLine () {
      skipComments()
      linePattern.lastIndex = offset
      const [, line] = linePattern.exec(text)
      offset = linePattern.lastIndex
      return line
    },

    isAtRow () {
      skipComments()
      rowPattern.lastIndex = offset
      return rowPattern.test(text)
    },

    /**
     * Reads consecutive rows of three numbers into `table`. Returns their count, even if `table` holds fewer, or null
     * at a number that is malformed or overflows a float.
     */
    readRows (table) {
      let index = 0
      do {
        rowPattern.lastIndex = offset
        for (let row = rowPattern.exec(text); row; row = rowPattern.exec(text)) {
          offset = rowPattern.lastIndex
          const red = table[index++] = +row[1]
          const green = table[index++] = +row[2]
          const blue = table[index++] = +row[3]
          if (!(red * red + green * green + blue * blue < 1e76)) return null
        }
      } while (skipComments())
      return index / 3
    },

    /** Returns the 1-based number of the line that was read last. */
    getLineNumber () {
      const lineEndPattern = /\r\n?|\n/g
      let lineNumber = 1
      while (lineEndPattern.test(text) && lineEndPattern.lastIndex <= offset) lineNumber++
      return lineNumber
    }
  }
}

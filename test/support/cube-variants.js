// Other ways of writing the same .cube text.

export const CUBE_VARIANTS = {
  CRLF: (text) => text.replace(/\r?\n/g, '\r\n'),
  CR: (text) => text.replace(/\r?\n/g, '\r'),
  'CRLF converted twice': (text) => text.replace(/\r?\n/g, '\r\r\n'),
  tabs: (text) => text.replaceAll(' ', '\t'),
  'repeated spaces': (text) => text.replaceAll(' ', '   '),
  'indentation and trailing spaces': (text) => text.replace(/\r?\n/g, ' \t\n  '),
  'blank lines': (text) => text.replaceAll('\n', '\n\n'),
  'a comment on every line': (text) => text.replace(/\r?\n/g, ' # 1 2 3\n'),
  'no final line end': (text) => text.trimEnd()
}

// Formats the arguments of a `logger` call as text of bounded length. Every string among them is redacted.

import { MASK, redactText } from './redaction.js'

const MAX_STRING_LENGTH = 300
const MAX_CAUSE_COUNT = 3
const MAX_FRAME_COUNT = 5
export const MAX_ENTRY_LENGTH = 1000

// `at startTake (address at main.jsbundle:1:234567)`. The build's source map resolves the line and column.
const FRAME_PATTERN = /^\s+at (\S+) .*:(\d+:\d+)\)$/

/**
 * @param {{ message: string, fields?: object, error?: unknown, includesStack?: boolean }} entry
 * @param {string[]} secrets Masked wherever they occur, whatever their form.
 */
export function formatEntryText ({ message, fields = {}, error, includesStack = false }, secrets) {
  function formatString (value) {
    const text = secrets.reduce((result, secret) => result.replaceAll(secret, MASK), String(value))
    if (text.length <= MAX_STRING_LENGTH) return redactText(text)
    // The text is truncated at a space, because the prefix of a secret could match an allowed pattern.
    return redactText(text.slice(0, text.lastIndexOf(' ', MAX_STRING_LENGTH) + 1)) + MASK
  }

  const formatField = ([name, value]) =>
    `${formatString(name)}=${typeof value === 'number' ? Math.round(value * 1000) / 1000 : formatString(value)}`

  const formatError = (cause) => [cause.code ?? cause.name, cause.message ?? cause]
    .filter((part) => part !== undefined).map(formatString).join(': ')

  const formatStack = (stack) => stack.split('\n').map((line) => FRAME_PATTERN.exec(line)).filter(Boolean)
    .slice(0, MAX_FRAME_COUNT).map(([, functionName, position]) => `at ${formatString(functionName)} ${position}`)

  const lines = [formatString(message), Object.entries(fields).map(formatField).join(' ')]
  for (let cause = error, count = 0; cause && count < MAX_CAUSE_COUNT; cause = cause.cause, count++) {
    lines.push(formatError(cause))
  }
  if (includesStack) lines.push(...formatStack(String(error?.stack)))
  return lines.filter(Boolean).join('\n').slice(0, MAX_ENTRY_LENGTH)
}

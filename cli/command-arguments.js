// Checks the arguments of the project's scripts.

const USAGE_EXIT_CODE = 2

export function exitWithUsageError (message) {
  console.error(message)
  process.exit(USAGE_EXIT_CODE)
}

/** Returns `names`, or `defaultNames` if it is empty. Exits unless each is one of `knownNames`. */
export function parseNames ({ noun, names, knownNames, defaultNames = knownNames }) {
  const unknownName = names.find((name) => !knownNames.includes(name))
  if (unknownName !== undefined) exitWithUsageError(`${noun} "${unknownName}" is not one of ${knownNames.join(', ')}`)
  return names.length > 0 ? names : defaultNames
}

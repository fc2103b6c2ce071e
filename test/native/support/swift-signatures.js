// React Native calls a Swift method through the selector and the types in its RCT_EXTERN_METHOD declaration
// (RCTInteropTurboModule.mm). No compiler compares the two, so a mismatch would fail only at run time.

import { parseObjectiveCMethods, parseSwiftMethods } from '#test/support/native-sources.js'

const SWIFT_TYPES = {
  BOOL: ['Bool'],
  double: ['Double'],
  NSArray: ['NSArray', '[String]'],
  NSDictionary: ['NSDictionary'],
  NSString: ['String'],
  RCTPromiseResolveBlock: ['RCTPromiseResolveBlock'],
  RCTPromiseRejectBlock: ['RCTPromiseRejectBlock']
}

/** Returns the type's name, and `?` or an empty string as its `nullability`. */
export const parseObjectiveCType = (type) => ({
  typeName: type.replace(/nullable|nonnull|_Nullable|_Nonnull|[*\s]/g, ''),
  nullability: /nullable/i.test(type) ? '?' : ''
})

// Swift joins a first label to the name, so any but `_` gives another selector than the declared one.
const buildSelector = ({ name, labels, explicitSelector }) =>
  explicitSelector ?? name + labels.map((label) => `${label === '_' ? '' : label}:`).join('')

function listMethodViolations (declaration, methods) {
  const selector = buildSelector(declaration)
  const method = methods.find((candidate) => buildSelector(candidate) === selector)
  if (!method) return [`${selector} has no @objc method`]
  const violations = declaration.types.flatMap((type, index) => {
    const { typeName, nullability } = parseObjectiveCType(type)
    const isMatch = SWIFT_TYPES[typeName]?.some((swiftType) => swiftType + nullability === method.types[index])
    return isMatch ? [] : `${selector} declares ${type}, but takes ${method.types[index]}`
  })
  // `throws` and `async` add a parameter, and the interop layer reads any result as an object.
  const suffixPattern = declaration.isSync ? /^-> (NS\w+|String)\??$/ : /^$/
  return suffixPattern.test(method.suffix) ? violations : [...violations, `${selector} ends in "${method.suffix}"`]
}

export function listExportViolations ({ objectiveCText, swiftText }) {
  const [, name, superclass] = objectiveCText.match(/RCT_EXTERN_MODULE ?\((\w+), (\w+)\)/)
  const hasClass = new RegExp(`@objc\\(${name}\\)\\s+(final )?class \\w+: ${superclass}\\b`).test(swiftText)
  const methods = parseSwiftMethods(swiftText)
  return [
    ...hasClass ? [] : [`no subclass of ${superclass} is marked @objc(${name})`],
    ...parseObjectiveCMethods(objectiveCText).flatMap((declaration) => listMethodViolations(declaration, methods))
  ]
}

/** Each `#selector` must name an `@objc` method of its own file. A selector in a string is never checked. */
export function listSelectorViolations (swiftText) {
  const references = parseSwiftMethods(swiftText)
    .flatMap(({ name, labels }) => [name, `${name}(${labels.map((label) => `${label}:`).join('')})`])
  return [...swiftText.matchAll(/#selector\((?:\w+\.)?(\w+(?:\([\w:]*\))?)|\b(?:Selector|NSSelectorFromString)\(/g)]
    .filter(([, reference]) => !references.includes(reference))
    .map(([text]) => `${text} names no @objc method`)
}

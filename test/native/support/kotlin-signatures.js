// React Native refuses a whole module if one @ReactMethod has a parameter type that it cannot convert, or returns a
// value without being synchronous (TurboModuleInteropUtils.kt). An expression body returns one without saying so.

import { parseKotlinMethods, parseObjectiveCMethods } from '#test/support/native-sources.js'

import { parseObjectiveCType } from './swift-signatures.js'

const KOTLIN_TYPES = {
  BOOL: 'Boolean',
  double: 'Double',
  NSArray: 'ReadableArray',
  NSDictionary: 'ReadableMap',
  NSString: 'String',
  RCTPromiseResolveBlock: 'Promise'
}
const SYNC_RETURN_TYPES = ['Boolean', 'Double', 'String', 'WritableArray', 'WritableMap']
// Promise.resolve and Executor.execute. Handler.post, for one, returns a Boolean.
const VOID_LIBRARY_CALL = /^promise\.resolve$|[eE]xecutor\.execute$/

/** Reduces source text to its declarations: no comments or strings, and nothing inside brackets below the class. */
function outlineSource (text) {
  let depth = 0
  return text
    .replace(/"(?:\\.|[^"\\\n])*"|\/\/.*|\/\*[^]*?\*\//g, '')
    .replace(/^((?:class|object|\)).*)\{$/gm, '$1')
    .replace(/[^]/g, (character) => {
      if (')}'.includes(character)) depth = Math.max(0, depth - 1)
      const outlineText = depth === 0 ? character : ''
      if ('({'.includes(character)) depth++
      return outlineText
    })
}

/** Follows an expression body that is one call. Returns 'unknown' for any other. */
function inferReturnType (name, outline) {
  const suffix = outline.match(new RegExp(`fun (?:<\\w+> )?(?:\\w+\\.)?${name}\\(\\)(.*(?:\\n {8}.*)*)`))?.[1] ?? ''
  if (suffix.startsWith(' {')) return 'Unit'
  if (suffix.startsWith(':')) return suffix.match(/\w+\??/)[0]
  const callee = suffix.match(/^ =\s+([\w.]+)(?:\(\))?(?: \{\})?\s*$/)?.[1]
  if (VOID_LIBRARY_CALL.test(callee)) return 'Unit'
  const calleeName = callee?.match(/^(?:promise\.)?(\w+)$/)?.[1]
  return calleeName && calleeName !== name ? inferReturnType(calleeName, outline) : 'unknown'
}

/** `sharedText` has the functions that modules share. `objectiveCText` is the same module on iOS, if there is one. */
export function listReactMethodViolations ({ kotlinText, sharedText, objectiveCText = '' }) {
  const outline = [kotlinText, sharedText].map(outlineSource).join('\n')
  const iosMethods = parseObjectiveCMethods(objectiveCText)

  return parseKotlinMethods(kotlinText).flatMap(({ name, types, isSync }) => {
    const iosTypes = iosMethods.find((method) => method.name === name)?.types.map(parseObjectiveCType)
    const isAllowed = (type, index) => iosTypes
      ? type === KOTLIN_TYPES[iosTypes[index].typeName] + iosTypes[index].nullability
      : Object.values(KOTLIN_TYPES).includes(type.replace('?', ''))
    const returnType = inferReturnType(name, outline)
    return [
      ...types.filter((type, index) => !isAllowed(type, index)).map((type) => `${name} takes ${type}`),
      ...(isSync ? SYNC_RETURN_TYPES : ['Unit']).includes(returnType) ? [] : [`${name} returns ${returnType}`]
    ]
  })
}

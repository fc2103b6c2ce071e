// A `vm` context with Hermes's built-ins and no others. It refuses `eval` and `new Function`, so code that is compiled
// at run time fails.

import { createContext, runInContext } from 'node:vm'

import {
  MISSING_BINARY_METHODS, MISSING_METHODS, MISSING_STANDARD_GLOBALS, MISSING_STATIC_MEMBERS
} from '../../../cli/hermes-rules.js'

function deleteMissingBuiltIns (global) {
  for (const [objectName, memberNames] of Object.entries(MISSING_STATIC_MEMBERS)) {
    for (const memberName of memberNames) delete global[objectName]?.[memberName]
  }
  const TypedArray = Object.getPrototypeOf(global.Uint8Array)
  for (const { prototype } of [global.Array, global.ArrayBuffer, global.Map, global.Uint8Array, TypedArray]) {
    for (const methodName of MISSING_METHODS) delete prototype[methodName]
  }
  for (const { prototype } of [global.ArrayBuffer, TypedArray]) {
    for (const methodName of MISSING_BINARY_METHODS) delete prototype[methodName]
  }
  for (const name of [...MISSING_STANDARD_GLOBALS, 'Iterator', 'WebAssembly', 'console']) delete global[name]
}

/** Returns `{ context, global }`. Its `Date` reads `clock`. */
export function createHermesContext ({ name, clock }) {
  const context = createContext({}, { name, codeGeneration: { strings: false, wasm: false } })
  const global = runInContext('globalThis', context)
  deleteMissingBuiltIns(global)

  Object.assign(global, {
    global,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    TextEncoder: class {
      encode (text = '') { return new global.Uint8Array(Buffer.from(text)) }
    },
    Date: new Proxy(global.Date, {
      get: (target, key) => key === 'now' ? clock.getWallTimeMs : target[key],
      construct: (target, args, newTarget) =>
        Reflect.construct(target, args.length > 0 ? args : [clock.getWallTimeMs()], newTarget)
    })
  })
  return { context, global }
}

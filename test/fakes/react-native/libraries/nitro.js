// react-native-nitro-modules' proxy, which creates the hybrid objects that the fakes registered.

import { createRequire } from 'node:module'

const { version } = createRequire(import.meta.url)('react-native-nitro-modules/package.json')

export function registerNitro (host) {
  const proxy = host.createHybridObject('NitroModulesProxy', {
    version,
    buildType: 'release',
    box: (hybridObject) => host.createHostObject('BoxedHybridObject', { unbox: () => hybridObject }),
    hasHybridObject: (name) => host.hybridObjectFactories.has(name),
    isHybridObject: host.isHybridObject,
    updateMemorySize: (hybridObject) => hybridObject,
    createHybridObject (name) {
      if (host.hybridObjectFactories.has(name)) return host.hybridObjectFactories.get(name)()
      const error = new Error(`hybrid object ${name} is not implemented`)
      host.reportCrash(error)
      throw error
    }
  })

  host.registerModule('NitroModules', { install: () => host.setGlobal('NitroModulesProxy', proxy) })
}

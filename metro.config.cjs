// The configuration of every build but dev/device's. Metro cannot see dev/, so no bundle can contain the dev store.

const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const defaultConfig = getDefaultConfig(__dirname)
const devDirectoryPattern = new RegExp(`^${path.join(__dirname, 'dev', path.sep).replace(/\W/g, '\\$&')}`)

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, devDirectoryPattern].flat() }
})

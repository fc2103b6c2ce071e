// Unlike the root configuration, this one lets Metro see dev/.

const path = require('node:path')

const { getDefaultConfig } = require('@react-native/metro-config')

module.exports = getDefaultConfig(path.join(__dirname, '../..'))

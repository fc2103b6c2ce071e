// Metro's transform. The simulator's is in vite.config.js.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin']
}

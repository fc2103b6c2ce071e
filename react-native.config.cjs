module.exports = {
  dependencies: {
    // The watch app is watchOS only, and this library's Android module does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } }
  }
}

// What react-native-keychain lacks on Android: whether an item's key still works, without a prompt.

export const KEYSTORE_MODULE = {
  name: 'TallycutKeystore',
  platforms: ['android'],
  methods: { isKeyValid: ['alias'] }
}

import { Pressable } from 'react-native'

/** A Pressable without Android's touch sound, which every microphone on the set would record. */
export const AppPressable = (props) => <Pressable android_disableSound {...props} />

import { Image, StyleSheet } from 'react-native'

export function PhotoViewer ({ uri, onError }) {
  return (
    <Image
      source={{ uri }}
      role='img'
      aria-label='Photo'
      resizeMode='contain'
      resizeMethod='resize'
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  )
}

// Screens take these from here, so that a browser gets the light versions in primitives.web.tsx.
export { KeyboardAvoidingView, Pressable, Text, View } from 'react-native'
export { Path, Svg } from 'react-native-svg'

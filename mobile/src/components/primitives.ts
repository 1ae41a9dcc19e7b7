// Screens take these three from here, so that a browser gets the light versions in primitives.web.tsx.
export { Pressable, Text, View } from 'react-native'

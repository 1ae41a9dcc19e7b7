import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black'
import { fonts } from '@lapis/theme'
import { loadAsync } from 'expo-font'

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.standard.regular]: Nunito_700Bold,
    [fonts.standard.heavy]: Nunito_900Black,
    [fonts.dyslexic.regular]: require('../../assets/fonts/OpenDyslexic-Regular.otf'),
    [fonts.dyslexic.heavy]: require('../../assets/fonts/OpenDyslexic-Bold.otf'),
  })
}

export function fontFamily(name: string): string {
  return name
}

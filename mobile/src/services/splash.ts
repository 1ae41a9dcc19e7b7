import { SplashScreen } from 'expo-router'

export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync()
}

export function hideSplash(): void {
  SplashScreen.hide()
}

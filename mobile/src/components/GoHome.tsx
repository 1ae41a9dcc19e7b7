import { router } from 'expo-router'
import { useEffect } from 'react'

/** From any screen that lies over the tabs. Between tabs, use `router.navigate`. */
export function goHome(): void {
  router.dismissTo('/')
}

/** What an address that leads nowhere shows. */
export function GoHome(): null {
  useEffect(goHome, [])
  return null
}

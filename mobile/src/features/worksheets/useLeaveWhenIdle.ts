import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState } from 'react'
import { Platform } from 'react-native'

/** How long the viewer is taken to go on drawing after it last had cause to. It reports no end. */
export const DRAWING_MS = 800

/**
 * Holds Back until the PDF viewer has stopped drawing. On Android it draws on a thread of its own, and closing
 * the document under that thread crashes the app (https://github.com/wonday/react-native-pdf/issues/1041).
 */
export function useLeaveWhenIdle(): { noteDrawing: () => void; leaving: boolean } {
  const navigation = useNavigation()
  // Counts the causes to draw since the viewer was last idle. Opening is the first.
  const [causes, setCauses] = useState(1)
  const [heldAction, setHeldAction] = useState<NavigationAction>()
  const drawing = causes > 0
  useEffect(() => {
    if (causes === 0) return
    const timer = setTimeout(() => setCauses(0), DRAWING_MS)
    return () => clearTimeout(timer)
  }, [causes])
  usePreventRemove(drawing && Platform.OS === 'android', ({ data }) => setHeldAction(data.action))
  const leave = useEffectEvent((action: NavigationAction) => navigation.dispatch(action))
  useEffect(() => {
    if (heldAction && !drawing) leave(heldAction)
  }, [heldAction, drawing])
  return { noteDrawing: () => setCauses((count) => count + 1), leaving: heldAction !== undefined }
}

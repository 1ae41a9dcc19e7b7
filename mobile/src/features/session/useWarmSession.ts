import { motion } from '@lapis/theme'
import { useEffect } from 'react'
import { Gesture } from 'react-native-gesture-handler'

/** A module runs when it is first used. This uses the gestures' heavy ones while the child reads the topic card. */
export function useWarmSession(): void {
  useEffect(() => {
    const timer = setTimeout(() => Gesture.Pan(), motion.normal)
    return () => clearTimeout(timer)
  }, [])
}

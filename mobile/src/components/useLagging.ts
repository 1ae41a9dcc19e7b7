import { motion } from '@lapis/theme'
import { useEffect, useState } from 'react'

/** Follows a value a moment later, so that what depends on it stays out of the frame that answers a tap. */
export function useLagging<T>(value: T): T {
  const [lagging, setLagging] = useState(value)
  useEffect(() => {
    if (value === lagging) return
    const timer = setTimeout(() => setLagging(value), motion.lag)
    return () => clearTimeout(timer)
  }, [value, lagging])
  return lagging
}

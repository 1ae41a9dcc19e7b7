import { motion } from '@lapis/theme'
import { useEffect, useState } from 'react'

/** True for a moment after `moment` changes, and at first, so that the second half of a double tap can be ignored. */
export function useSettling(moment: string): boolean {
  const [settled, setSettled] = useState<string | null>(null)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(moment), motion.settle)
    return () => clearTimeout(timer)
  }, [moment])
  return settled !== moment
}

import { motion } from '@lapis/theme'

/** Puts off work until the frame that answers a tap has been drawn. It gives a function that calls the work off. */
export function afterPaint(task: () => void): () => void {
  const timer = setTimeout(task, motion.lag)
  return () => clearTimeout(timer)
}

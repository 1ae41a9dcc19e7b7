// Children tap twice, or six times. For a moment after a tap, another is ignored on the same control and on whatever
// the first may have put under the finger. Each ignored tap starts the moment again.
import { motion } from '@lapis/theme'
import { useEffect, useState } from 'react'
import { create } from 'zustand'

interface Guard {
  /** How many taps have counted. */
  taps: number
  /** The control of the last tap, while the guard lasts. */
  tapped: string | null
  /** Things have moved since that tap, so any control may now lie under the finger. */
  everywhere: boolean
}

const useGuard = create<Guard>(() => ({ taps: 0, tapped: null, everywhere: false }))

let timer: ReturnType<typeof setTimeout> | undefined

function restart(): void {
  clearTimeout(timer)
  timer = setTimeout(() => useGuard.setState({ tapped: null, everywhere: false }), motion.doubleTap)
}

/** Counts a touch of this control as its tap. */
export function guardControl(control: string): void {
  useGuard.setState(({ taps }) => ({ taps: taps + 1, tapped: control, everywhere: false }))
  restart()
}

/** For a change that moves or uncovers controls. It does nothing unless a tap has just been made. */
export function guardEveryControl(): void {
  if (useGuard.getState().tapped === null) return
  useGuard.setState({ everywhere: true })
  restart()
}

/** Gives whether the control ignores taps just now, and a function that runs a tap's action unless it does. */
export function useDoubleTapGuard(control: string): [ignoring: boolean, tap: (action?: () => void) => void] {
  const [tapsWhenMounted] = useState(() => useGuard.getState().taps)
  const ignores = ({ taps, tapped, everywhere }: Guard): boolean =>
    tapped !== null && (everywhere || tapped === control || taps === tapsWhenMounted)
  useEffect(
    () => () => {
      // The tap took its own control away, and left something else in its place.
      if (useGuard.getState().tapped === control) guardEveryControl()
    },
    [control],
  )
  const tap = (action?: () => void): void => {
    if (ignores(useGuard.getState())) return restart()
    guardControl(control)
    action?.()
  }
  return [useGuard(ignores), tap]
}

import { useRef, useState } from 'react'

/** Runs one task at a time for a screen. A failure goes to the screen's error boundary. */
export function useTask(): (task: () => Promise<unknown>) => void {
  const running = useRef(false)
  const [failure, setFailure] = useState<{ error: unknown }>()
  if (failure) throw failure.error
  return (task) => {
    if (running.current) return
    running.current = true
    task()
      .catch((error: unknown) => setFailure({ error }))
      .finally(() => (running.current = false))
  }
}

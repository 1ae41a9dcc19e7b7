import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/Meters'
import { useTranslation } from '@/i18n'
import { GATE_HOLD_MS } from '@lapis/rules'
import { motion } from '@lapis/theme'
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react'

const STEPS = 3

/** Held by a finger, a mouse or a key. A screen reader can't hold, so its activation starts the same wait. */
export function HoldButton({ onHeld }: { onHeld: () => void }): ReactNode {
  const { t } = useTranslation()
  const [holding, setHolding] = useState(false)
  const [steps, setSteps] = useState(0)
  const releasedAt = useRef(0)
  const held = useEffectEvent(onHeld)
  useEffect(() => {
    if (!holding) return
    const ticks = setInterval(() => setSteps((done) => done + 1), GATE_HOLD_MS / STEPS)
    const done = setTimeout(() => held(), GATE_HOLD_MS)
    return () => {
      clearInterval(ticks)
      clearTimeout(done)
      setSteps(0)
    }
  }, [holding])
  const hold = (): void => setHolding(true)
  return (
    <>
      <Button
        testID="gate-hold"
        tone="brand"
        icon="lock"
        label={t('gate.hold')}
        description={t('gate.holdHint')}
        onPressIn={hold}
        onPressOut={() => {
          releasedAt.current = Date.now()
          setHolding(false)
        }}
        onPress={() => Date.now() - releasedAt.current > motion.doubleTap && hold()}
        onAccessibilityTap={hold}
        // Having a handler keeps a browser's own long-press menu from ending the hold.
        onLongPress={() => {}}
      />
      <ProgressBar share={holding ? Math.min(1, (steps + 0.5) / STEPS) : 0} />
    </>
  )
}

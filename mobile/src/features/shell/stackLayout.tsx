import type { Stack } from 'expo-router'
import type { ComponentProps } from 'react'

/** A phone draws the stack with the system's own views. */
export const stackLayout: ComponentProps<typeof Stack>['layout'] = undefined

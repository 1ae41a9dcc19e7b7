// A module runs when it is first used, so whatever shows these takes them from here, which also brings their pictures.
import bundled from '@/generated/demos.json'
import type { Item } from '@lapis/curriculum'
import { addExtras } from './chunks'

addExtras(bundled)

/** One example of each item type. */
export const DEMO_ITEMS = bundled.items as unknown as Item[]

export const HAND_PICTURE = bundled.pointer

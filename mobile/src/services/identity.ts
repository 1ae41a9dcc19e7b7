import { getRandomBytes } from 'expo-crypto'
import { v4 } from 'uuid'

export function newId(): string {
  return v4({ random: getRandomBytes(16) })
}

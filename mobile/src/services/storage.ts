import type { KeyValueStore } from '@lapis/rules'
import AsyncStorage from '@react-native-async-storage/async-storage'

export const storage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
}

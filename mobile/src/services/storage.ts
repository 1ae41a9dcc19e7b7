import type { KeyValueStore } from '@lapis/rules'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { readEach } from './storageReading'

export const storage: KeyValueStore = {
  async readAll() {
    const keys = await AsyncStorage.getAllKeys()
    return AsyncStorage.multiGet(keys).then(
      (entries) => new Map(entries),
      () => readEach(keys, (key) => AsyncStorage.getItem(key)),
    )
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
}

/** Lets a browser open its database while the rest of the app is still starting. */
export function warmUpStorage(): void {}

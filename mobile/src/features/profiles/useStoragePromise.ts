import { isStoragePromised, requestStoragePromise } from '@/services/storagePromise'
import { useEffect, useState } from 'react'

/** False once it is known that the browser may erase the app's data. With `ask`, it is asked not to. */
export function useStoragePromise({ ask }: { ask: boolean }): boolean {
  const [promised, setPromised] = useState(true)
  useEffect(() => {
    void isStoragePromised().then(async (already) => {
      // A browser's question to the user may never be answered, so the warning doesn't wait for it.
      setPromised(already)
      if (ask && !already) setPromised(await requestStoragePromise())
    })
  }, [ask])
  return promised
}

import { openDocument } from '@/services/documents'
import { useEffect, useState } from 'react'

interface Sheet {
  /** Where the file is, once it is ready to be drawn, printed or shared. */
  uri?: string
  status: 'opening' | 'shown' | 'failed'
  setStatus: (status: 'shown' | 'failed') => void
  retry: () => void
}

export function useSheet(id: string): Sheet {
  const [uri, setUri] = useState<string>()
  const [status, setStatus] = useState<Sheet['status']>('opening')
  const [tries, setTries] = useState(0)
  useEffect(() => {
    openDocument(id).then(setUri, () => setStatus('failed'))
  }, [id, tries])
  const retry = (): void => {
    setUri(undefined)
    setStatus('opening')
    setTries(tries + 1)
  }
  return { uri, status, setStatus, retry }
}

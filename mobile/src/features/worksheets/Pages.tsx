import { colors } from '@lapis/theme'
import type { ReactNode } from 'react'
import Pdf from 'react-native-pdf'

export interface PagesProps {
  uri: string
  onShown: () => void
  onFailed: () => void
}

const FIT_WIDTH = 0

export function Pages({ uri, onShown, onFailed }: PagesProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      style={{ flex: 1, backgroundColor: colors.ground }}
      renderActivityIndicator={() => <></>}
      onLoadComplete={onShown}
      onError={onFailed}
    />
  )
}

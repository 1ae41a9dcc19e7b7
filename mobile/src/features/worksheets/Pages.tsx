import { colors } from '@lapis/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Pdf from 'react-native-pdf'
import { useLeaveWhenIdle } from './useLeaveWhenIdle'

export interface PagesProps {
  uri: string
  onShown: () => void
  onFailed: () => void
}

const FIT_WIDTH = 0
/** Large text can take the whole screen, which then scrolls. */
const MIN_HEIGHT = 160

export function Pages({ uri, onShown, onFailed }: PagesProps): ReactNode {
  const { noteDrawing, leaving } = useLeaveWhenIdle()
  return (
    <View
      className="flex-1"
      style={{ minHeight: MIN_HEIGHT, pointerEvents: leaving ? 'none' : 'auto' }}
      onTouchMove={noteDrawing}
      onTouchEnd={noteDrawing}
      onLayout={noteDrawing}
    >
      {/* On Android a change to any prop but a handler closes the document and opens it again. */}
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        style={{ flex: 1, backgroundColor: colors.ground }}
        renderActivityIndicator={() => <></>}
        onLoadComplete={() => {
          noteDrawing()
          onShown()
        }}
        onPageChanged={noteDrawing}
        onScaleChanged={noteDrawing}
        onError={onFailed}
      />
    </View>
  )
}

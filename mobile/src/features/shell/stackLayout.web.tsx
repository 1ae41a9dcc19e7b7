import { View } from '@/components/primitives'
import type * as Phone from './stackLayout'

/**
 * A browser has no native stack, and the headers and backgrounds that stand in for one are never seen here.
 * Plain elements in their place take about a tenth off opening a level.
 */
export const stackLayout: typeof Phone.stackLayout = ({ state: { routes, index }, descriptors }) => (
  <>
    {routes.map(
      ({ key, name }, place) =>
        (place === index || name === '(tabs)') && (
          <View key={key} className={place === index ? 'flex-1' : 'hidden'}>
            {descriptors[key]!.render()}
          </View>
        ),
    )}
  </>
)

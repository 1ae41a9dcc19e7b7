// The layout check itself: it must object to each of these, and accept the same thing laid out soundly.
import { fonts } from '@lapis/theme'
import { render } from '@testing-library/react-native'
import { createRef } from 'react'
import { Modal, Pressable, ScrollView, Text, View } from 'react-native'
import { setDevice } from './devices'
import { faultsOf } from './faults'
import { settle } from './native'

const TYPE = { fontFamily: fonts.standard.regular, fontSize: 20, lineHeight: 30 }

function show(content) {
  setDevice('360x568')
  render(<View style={{ flex: 1, paddingTop: 24, paddingBottom: 48 }}>{content}</View>)
  return settle()
}

const faultsIn = (content) => faultsOf(show(content))
const find = ({ all }, testID) => all.find((box) => box.testID === testID)

function Control({ testID, style, grows, children = 'gatto' }) {
  return (
    <Pressable testID={testID} style={{ minWidth: 48, minHeight: 48, ...style }}>
      <View className={`flex-row items-center justify-center ${grows ? 'grow' : ''}`}>
        <Text style={TYPE}>{children}</Text>
      </View>
    </Pressable>
  )
}

describe('styles that are right in CSS and wrong in Yoga', () => {
  const page = (content) => (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow self-center" style={{ width: 328 }}>
        {content}
      </View>
    </ScrollView>
  )

  const sort = (grows) =>
    page(
      <View style={{ minHeight: 260, justifyContent: 'center' }}>
        <View className="gap-1 px-1">
          {[0, 1, 2, 3].map((card) => (
            <View key={card} style={{ maxWidth: '100%', minWidth: 146, alignSelf: 'center' }}>
              <View style={{ flexGrow: Number(grows) }}>
                <Control grows={grows} />
              </View>
            </View>
          ))}
        </View>
      </View>,
    )

  const gap = (grows) => (
    <View style={{ height: 104, justifyContent: 'center' }}>
      <View testID="sentence" className="flex-row flex-wrap items-center">
        <Text style={TYPE}>Sul tetto della casa dorme un bel</Text>
        <View style={{ minWidth: 120, minHeight: 48 }}>
          <View style={{ flexGrow: Number(grows) }}>
            <Control grows={grows} style={{ flexGrow: Number(grows) }} />
          </View>
        </View>
      </View>
    </View>
  )

  const profile = (grows) =>
    page(
      <>
        <View className="gap-3 p-4">
          <View className="flex-row flex-wrap items-center justify-end gap-1">
            <Control grows={grows} style={{ flex: 1, minWidth: '100%' }}>
              {'Giò\n0 punti'}
            </Control>
            <View className="flex-row gap-1">
              <Control testID="edit" grows={grows} />
            </View>
          </View>
          <Control testID="add" />
        </View>
        <View style={{ height: 2000 }} />
      </>,
    )

  test.each([
    ['sort cards in a growing wrapper fly off the screen', sort, /leaves its parent by \d{3,} px/],
    ['a growing tile inflates its gap', gap, /in sentence leaves its parent by 30 px/],
    ['a flexible row that wraps puts Edit under the next control', profile, /^edit lies under add/],
  ])('%s', (_, layout, fault) => {
    expect(faultsIn(layout(true))).toContainEqual(expect.stringMatching(fault))
    expect(faultsIn(layout(false))).toEqual([])
  })
})

test.each([
  ['a is only 40×48', <Control key="" testID="a" style={{ minWidth: 0, width: 40 }} children="a" />],
  ['a is outside the safe area', <Control key="" testID="a" style={{ position: 'absolute', bottom: 0 }} />],
  [
    'a breaks inside a word, after "ANTERI"',
    <Text key="" testID="a" style={{ ...TYPE, width: 85 }} children="ANTERIORE" />,
  ],
  [
    'a has 30 px for 60 px of text',
    <Text key="" testID="a" style={{ ...TYPE, width: 85 }} numberOfLines={1} children="il gatto nero" />,
  ],
  [
    'a scrolls in only 0 px',
    <>
      <View style={{ height: 568 }} />
      <ScrollView testID="a" children={<Text style={TYPE}>gatto</Text>} />
    </>,
  ],
])('reports that %s', (fault, content) => {
  expect(faultsIn(content)).toEqual([fault])
})

test('a dialog is laid out over the whole window, and only it is checked', () => {
  const layout = show(
    <View style={{ width: 10 }}>
      <Control style={{ minHeight: 0 }} />
      <Modal children={<View testID="scrim" className="flex-1" />} />
    </View>,
  )
  expect(find(layout, 'scrim')).toMatchObject({ x: 0, y: 0, width: 360, height: 640 })
  expect(faultsOf(layout)).toEqual([])
})

test('text follows its nested styles, soft hyphens and the system’s scale', () => {
  const text = (testID, children, props) => (
    <Text testID={testID} style={{ ...TYPE, alignSelf: 'flex-start', maxWidth: 120 }} {...props}>
      {children}
    </Text>
  )
  const layout = show(
    <>
      {text('plain', 'gatto')}
      {text('nested', <Text style={{ fontSize: 40 }}>gatto</Text>)}
      {text('hyphenated', 'precipite\u00advolmente')}
      {text('fixed', 'gatto', { allowFontScaling: false })}
    </>,
  )
  const { width } = find(layout, 'plain')
  expect(find(layout, 'nested').width).toBeCloseTo(2 * width, -0.5)
  expect(find(layout, 'hyphenated').height).toBe(60)
  expect(faultsOf(layout)).toEqual([])
  setDevice('360x568', 2)
  expect(['plain', 'fixed'].map((testID) => find(settle(), testID).height)).toEqual([60, 30])
})

test('views are told their layout, and measure themselves after scrolling', () => {
  const [scroll, view, onLayout, onScroll] = [createRef(), createRef(), jest.fn(), jest.fn()]
  show(
    <ScrollView ref={scroll} onScroll={onScroll}>
      <View ref={view} onLayout={onLayout} className="mx-4 h-12" style={{ marginTop: 600 }} />
    </ScrollView>,
  )
  expect(onLayout.mock.calls[0][0].nativeEvent.layout).toEqual({ x: 16, y: 600, width: 328, height: 48 })
  scroll.current.scrollTo({ y: 1000 })
  settle()
  expect(onScroll.mock.calls[0][0].nativeEvent.contentOffset.y).toBe(80)
  expect(view.current.getBoundingClientRect()).toMatchObject({ x: 16, y: 544 })
})

import { box, go, installWith, pressBack, slide, aimAt, tap, touch, wait } from '@/testing/app'
import {
  ASSET,
  cancelPrinting,
  copies,
  downloadAsync,
  printAsync,
  refusePrinting,
  refuseSharing,
  File,
  shareAsync,
  written,
} from '@/testing/documents'
import { PDFDocument } from '@cantoo/pdf-lib'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { DRAWING_MS } from './useLeaveWhenIdle'

const SHEET = 'worksheet-g4-adverbs-2'
const COPY = 'file:///cache/g4-adverbs-2.pdf'

const viewer = () => screen.UNSAFE_getByType('Pdf')
const problem = () => screen.queryByTestId('sheet-problem')

beforeEach(async () => {
  await installWith()
  await tap('tab-worksheets')
  await tap('filter-grade-4')
})

test('the preview, Print and Share/Save all get a copy named after the sheet', async () => {
  await tap(SHEET)
  expect([...copies]).toEqual([[COPY, ASSET]])
  expect(viewer().props.source).toEqual({ uri: COPY })
  expect(screen.getByText('Opening the worksheet…')).toBeOnTheScreen()
  fireEvent(viewer(), 'loadComplete', 3)
  expect(screen.getByText('Grade 4 · Level 2')).toBeOnTheScreen()
  await tap('worksheet-print')
  await tap('worksheet-share')
  expect(printAsync.mock.calls).toEqual([[{ uri: COPY }]])
  expect(shareAsync.mock.calls).toEqual([[COPY, expect.objectContaining({ mimeType: 'application/pdf' })]])
  expect(problem()).toBeNull()
})

test("without answers, Print and Share/Save get the pupil's two pages, until the choice is undone", async () => {
  const pupils = 'file:///cache/g4-adverbs-2-senza-soluzioni.pdf'
  await tap(SHEET)
  await tap('sheet-without-key')
  await tap('worksheet-print')
  await tap('worksheet-share')
  await tap('sheet-with-key')
  await tap('worksheet-share')
  expect(printAsync.mock.calls).toEqual([[{ uri: pupils }]])
  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([pupils, COPY])
  expect((await PDFDocument.load(written.get(pupils), { parseSpeed: Infinity })).getPageCount()).toBe(2)
})

test('a copy that cannot be written is reported, and the key is not handed out in its place', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left')
  })
  await tap(SHEET)
  await tap('sheet-without-key')
  await tap('worksheet-print')
  expect(problem()).toHaveTextContent('Printing did not start. You can still save the worksheet.')
  expect(printAsync).not.toHaveBeenCalled()
})

test("no printer shows the system's message, and Share/Save still works", async () => {
  const message = refusePrinting()
  await tap(SHEET)
  await tap('worksheet-print')
  expect(problem()).toHaveTextContent(`Printing did not start. You can still save the worksheet. ${message}`)
  await tap('worksheet-share')
  expect(shareAsync).toHaveBeenCalledTimes(1)
  expect(problem()).toBeNull()
})

test('closing the print dialog is no error', async () => {
  cancelPrinting()
  await tap(SHEET)
  await tap('worksheet-print')
  expect(printAsync).toHaveBeenCalledTimes(1)
  expect(problem()).toBeNull()
})

test('a second tap opens no second print dialog', async () => {
  printAsync.mockReturnValue(new Promise(() => {}))
  await tap(SHEET)
  await tap('worksheet-print')
  await tap('worksheet-print')
  expect(printAsync).toHaveBeenCalledTimes(1)
})

test('a failed share says so', async () => {
  refuseSharing()
  await tap(SHEET)
  await tap('worksheet-share')
  expect(problem()).toHaveTextContent('The worksheet was not saved. Try again.')
})

test('a file that did not open can be tried again', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('No space left'))
  await tap(SHEET)
  expect(problem()).toHaveTextContent('The worksheet did not open.')
  expect(screen.getByTestId('worksheet-print')).toBeDisabled()
  await tap('sheet-retry')
  expect(viewer().props.source).toEqual({ uri: COPY })
})

test('a sheet that the viewer cannot draw can still be shared', async () => {
  await tap(SHEET)
  fireEvent(viewer(), 'error', new Error('Load pdf failed'))
  expect(problem()).toHaveTextContent('The worksheet did not open.')
  await tap('worksheet-share')
  expect(shareAsync).toHaveBeenCalledTimes(1)
})

test('Back keeps the filters, and the same sheet opens again', async () => {
  await tap(SHEET)
  await wait(DRAWING_MS)
  await tap('back')
  await tap(SHEET)
  expect(viewer().props.source).toEqual({ uri: COPY })
})

describe.each([
  ['the Back button', () => touch('back')],
  ["the system's Back", pressBack],
])('%s', (_, leave) => {
  const isOpen = () => box('worksheet-preview') !== undefined

  test('waits on Android, and only there, while the viewer draws', async () => {
    await tap(SHEET)
    fireEvent(viewer(), 'loadComplete', 3)
    await leave()
    expect(isOpen()).toBe(Platform.OS === 'android')
    await wait(DRAWING_MS)
    expect(isOpen()).toBe(false)
    expect(box(SHEET)).toBeDefined()
  })

  test('leaves an idle viewer at once', async () => {
    await tap(SHEET)
    await wait(DRAWING_MS)
    await leave()
    expect(box(SHEET)).toBeDefined()
  })

  test('waits on Android after the pages were scrolled', async () => {
    await tap(SHEET)
    await wait(DRAWING_MS)
    const from = aimAt('worksheet-preview')
    slide(from, { ...from, y: from.y - 100 }).lift()
    await leave()
    expect(isOpen()).toBe(Platform.OS === 'android')
  })
})

test('an unknown sheet leads Home', async () => {
  await go('/worksheet/g4-adverbs-9')
  expect(screen.getByTestId('home-greeting')).toBeOnTheScreen()
})

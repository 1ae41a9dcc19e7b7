import { createProfile, install, tap, wait } from '@/testing/app'
import { Asset } from 'expo-asset'
import { printAsync } from 'expo-print'
import { router } from 'expo-router'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'

const mockCopies = new Map()

jest.mock('expo-print', () => ({ printAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/')
    }
    async copy({ uri }, { overwrite = false } = {}) {
      if (mockCopies.has(uri) && !overwrite) throw new Error('Destination already exists')
      mockCopies.set(uri, this.uri)
    }
  },
}))

const SHEET = 'worksheet-g4-adverbs-2'
const ASSET = 'file:///cache/ExponentAsset-1f3a.pdf'
const COPY = 'file:///cache/g4-adverbs-2.pdf'
const download = jest.fn()

const viewer = () => screen.UNSAFE_getByType('Pdf')
const problem = () => screen.queryByTestId('sheet-problem')
const rejection = (code, message) => Object.assign(new Error(message), { code })

beforeEach(async () => {
  mockCopies.clear()
  printAsync.mockReset().mockResolvedValue()
  shareAsync.mockReset().mockResolvedValue()
  download.mockReset().mockResolvedValue({ localUri: ASSET })
  await install()
  await createProfile()
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: download })
  await tap('tab-worksheets')
  await tap('filter-grade-4')
})

test('the preview, Print and Share/Save all get a copy named after the sheet', async () => {
  await tap(SHEET)
  expect([...mockCopies]).toEqual([[COPY, ASSET]])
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

test("no printer shows the system's message, and Share/Save still works", async () => {
  printAsync.mockRejectedValue(rejection('ERR_PRINTING_JOB_FAILED', 'No printer is available.'))
  await tap(SHEET)
  await tap('worksheet-print')
  expect(problem()).toHaveTextContent(/Printing did not start.*No printer is available\./s)
  await tap('worksheet-share')
  expect(shareAsync).toHaveBeenCalledTimes(1)
  expect(problem()).toBeNull()
})

test('closing the print dialog is no error', async () => {
  printAsync.mockRejectedValue(rejection('ERR_PRINT_INCOMPLETE', 'Printing did not complete'))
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
  shareAsync.mockRejectedValue(rejection('ERR_SHARING_FAILED', 'Failed to share the file'))
  await tap(SHEET)
  await tap('worksheet-share')
  expect(problem()).toHaveTextContent('The worksheet was not saved. Try again.')
})

test('a file that did not open can be tried again', async () => {
  download.mockRejectedValueOnce(new Error('No space left'))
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
  await tap('back')
  await tap(SHEET)
  expect(viewer().props.source).toEqual({ uri: COPY })
})

test('an unknown sheet leads Home', async () => {
  act(() => router.navigate('/worksheet/g4-adverbs-9'))
  await wait()
  expect(screen.getByTestId('home-greeting')).toBeOnTheScreen()
})

// Stand-ins for what worksheets need of a phone. Codes and messages are those of each module's Swift and Kotlin.
import { Asset } from 'expo-asset'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { Platform } from 'react-native'

const rejection = (code, message) => Object.assign(new Error(message), { code })

export const printAsync = jest.fn()
export const shareAsync = jest.fn()
export const downloadAsync = jest.fn()

/** Each copied file → its source. */
export const copies = new Map()

/** Each written file → its content. */
export const written = new Map()

export const ASSET = 'file:///cache/ExponentAsset-1f3a.pdf'

export const Paths = { cache: 'file:///cache' }

export class File {
  constructor(...parts) {
    this.uri = parts.join('/')
  }

  async copy({ uri }, { overwrite = false } = {}) {
    if (copies.has(uri) && !overwrite) throw new Error('Destination already exists')
    copies.set(uri, this.uri)
  }

  /** A copied worksheet reads as the bundled one of its name. */
  async bytes() {
    if (!copies.has(this.uri)) throw new Error('File does not exist')
    return Uint8Array.from(
      readFileSync(path.join(__dirname, '../../assets/worksheets', path.basename(this.uri))),
    )
  }

  create({ overwrite = false } = {}) {
    if (written.has(this.uri) && !overwrite) throw new Error('File already exists')
    written.set(this.uri, '')
  }

  write(content) {
    written.set(this.uri, content)
  }
}

/** iOS rejects when its dialog is closed. Android resolves as the dialog opens, and never tells what came of it. */
export function cancelPrinting() {
  if (Platform.OS === 'ios')
    printAsync.mockRejectedValue(rejection('ERR_PRINT_INCOMPLETE', 'Printing did not complete'))
}

/** Gives the system's message, which Expo puts after the name of the call. */
export function refusePrinting() {
  const [code, reason] =
    Platform.OS === 'ios'
      ? ['ERR_PRINTING_JOB_FAILED', "Printing job encountered an error: 'Provided printer is not available.'"]
      : ['ERR_UNEXPECTED_PRINT', 'Cannot find the PrintManager']
  printAsync.mockRejectedValue(
    rejection(code, `Call to function 'ExpoPrint.print' has been rejected.\n→ Caused by: ${reason}`),
  )
  return reason
}

export function refuseSharing() {
  shareAsync.mockRejectedValue(rejection('ERR_SHARING_FAILED', 'Failed to share the file'))
}

export function resetDocuments() {
  copies.clear()
  written.clear()
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(downloadAsync)
  printAsync.mockReset().mockResolvedValue()
  shareAsync.mockReset().mockResolvedValue()
  downloadAsync.mockReset().mockResolvedValue({ localUri: ASSET })
}

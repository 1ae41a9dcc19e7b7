import sheetLists from '@/generated/sheets'
import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

/** iOS rejects with this code when the print dialog is closed without printing. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE'

/** The address of a bundled worksheet. It is a copy, so that a saved file has the sheet's name and not a hash. */
export async function openDocument(id: string): Promise<string> {
  const asset = await Asset.fromModule(sheetLists[id.slice(0, 2)]!()[id]!()).downloadAsync()
  const copy = new File(Paths.cache, `${id}.pdf`)
  await new File(asset.localUri!).copy(copy, { overwrite: true })
  return copy.uri
}

/** Rejects with the system's own message when it can't print. */
export async function printDocument(uri: string): Promise<void> {
  try {
    await printAsync({ uri })
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error
  }
}

export function shareDocument(uri: string, title: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title })
}

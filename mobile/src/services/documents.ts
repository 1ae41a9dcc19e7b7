import sheetLists from '@/generated/sheets'
import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { pupilCopy, pupilName } from './pupilCopy'

/** An opened worksheet, and whether it is to be handed out with its key. */
export interface Handout {
  uri: string
  withKey: boolean
}

/** iOS rejects with this code when the print dialog is closed without printing. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE'

/** The address of a bundled worksheet. It is a copy, so that a saved file has the sheet's name and not a hash. */
export async function openDocument(id: string): Promise<string> {
  const asset = await Asset.fromModule(sheetLists[id.slice(0, 2)]!()[id]!()).downloadAsync()
  const copy = new File(Paths.cache, `${id}.pdf`)
  await new File(asset.localUri!).copy(copy, { overwrite: true })
  return copy.uri
}

async function fileOf({ uri, withKey }: Handout): Promise<string> {
  if (withKey) return uri
  const pdf = await pupilCopy(await new File(uri).bytes())
  const copy = new File(pupilName(uri))
  copy.create({ overwrite: true })
  copy.write(pdf)
  return copy.uri
}

/** Expo puts the name of the call that failed before the system's own words. */
const EXPO_PREFIX = /^.*Caused by: /s

/** Opens the print dialog, unless the screen was `left` first. Gives the system's message if it refuses. */
export async function printDocument(handout: Handout, left: AbortSignal): Promise<string | void> {
  const uri = await fileOf(handout)
  if (left.aborted) return
  try {
    await printAsync({ uri })
  } catch (error) {
    const { code, message } = error as Error & { code?: string }
    if (code !== CANCELLED) return message.replace(EXPO_PREFIX, '')
  }
}

export async function shareDocument(handout: Handout, title: string): Promise<void> {
  await shareAsync(await fileOf(handout), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  })
}

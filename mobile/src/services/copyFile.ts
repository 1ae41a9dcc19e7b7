import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface PickedFile {
  size: number
  text(): Promise<string>
}

/** Hands a JSON text to the system as a file, for the user to put where they like. */
export async function saveFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
}

/** Gives null if the user picks nothing. Any type is offered, since mail and chat apps often relabel JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  return (await File.pickFileAsync()).result
}

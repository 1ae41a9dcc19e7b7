import type * as Phone from './copyFile'
import { download } from './download.web'

export const saveFile: typeof Phone.saveFile = async (name, text) =>
  download(name, new Blob([text], { type: 'application/json' }))

/** Safari forgets an input that nothing refers to, even while its picker is open. */
let input: HTMLInputElement

export const pickFile: typeof Phone.pickFile = () =>
  new Promise((resolve) => {
    input = Object.assign(document.createElement('input'), { type: 'file' })
    input.onchange = () => resolve(input.files?.[0] ?? null)
    input.oncancel = () => resolve(null)
    input.click()
  })

import { loadCurriculum } from '@lapis/curriculum/src/load'
import { spokenTexts } from '../voice/texts'
import { contentExport } from './exported'

console.log(JSON.stringify(contentExport(loadCurriculum(), spokenTexts())))

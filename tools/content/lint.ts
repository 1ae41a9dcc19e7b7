import { icons } from '@iconify-json/fluent-emoji-flat'
import { lint } from '../../packages/curriculum/src/lint'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { ContentError } from '../../packages/curriculum/src/read'

try {
  const curriculum = loadCurriculum(process.argv[2])
  if (curriculum.topics.length === 0)
    throw new ContentError(`No topic starts with "${process.argv[2] ?? ''}".`)
  const problems = lint(curriculum, new Set(Object.keys(icons.icons)))
  console.log([...problems, `${curriculum.items.length} items, ${problems.length} problems`].join('\n'))
  process.exitCode = problems.length > 0 ? 1 : 0
} catch (error) {
  if (!(error instanceof ContentError)) throw error
  console.log(error.message)
  process.exitCode = 1
}

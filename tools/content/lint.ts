import { lint } from '../../packages/curriculum/src/lint'
import { loadLexicon } from '../../packages/curriculum/src/lint/lexicon'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { ContentError } from '../../packages/curriculum/src/read'

async function main(prefix = ''): Promise<void> {
  const curriculum = loadCurriculum()
  const items = curriculum.items.filter(({ topicId }) => topicId.startsWith(prefix))
  if (items.length === 0) throw new ContentError(`No topic starts with "${prefix}".`)
  const problems = lint(curriculum, await loadLexicon(), prefix)
  console.log([...problems, `${items.length} items, ${problems.length} problems`].join('\n'))
  process.exitCode = problems.length > 0 ? 1 : 0
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof ContentError ? error.message : error)
  process.exitCode = 1
})

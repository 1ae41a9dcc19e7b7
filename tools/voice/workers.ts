import { spawn, spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { createInterface } from 'node:readline'
import { fromRoot, fromTool } from './paths'

const PYTHON = fromRoot('.cache/voice/python/bin/python')
const PROGRESS_LINES = 200

/** Stops with a plain message. */
export function fail(message: string): never {
  console.error(message)
  process.exit(1)
}

/** Stops before any file is touched if a part of the tool is not installed. */
export function requireSetUp(): void {
  // Set-up writes this model last.
  if (!existsSync(fromRoot('.cache/voice/whisper-large-v3-turbo/model.bin')))
    fail('The voice tool is not set up. Run: npm run voice:setup (see docs/voice.md)')
  if (spawnSync('espeak-ng', ['--version']).error)
    fail('The voice tool needs espeak-ng. Run: sudo apt install espeak-ng, or brew install espeak-ng')
}

export function workerCount(option: string | undefined): number {
  const count = Number(option ?? availableParallelism())
  if (!Number.isInteger(count) || count < 1) fail('--workers takes a whole number from 1 up')
  return count
}

/** Shares jobs among single-threaded Python workers, which answer each line of JSON with another. */
export async function runWorkers<Job, Answer>(
  [worker, ...options]: ['speak'] | ['hear', string],
  count: number,
  jobs: Job[],
  onAnswer?: (job: Job, answer: Answer) => void,
): Promise<void> {
  const waiting = [...jobs]
  const started = Date.now()
  let done = 0

  async function work(): Promise<void> {
    const child = spawn(PYTHON, [fromTool('engine', `${worker}.py`), ...options], {
      stdio: ['pipe', 'pipe', 'inherit'],
      env: { ...process.env, OMP_NUM_THREADS: '1', OPENBLAS_NUM_THREADS: '1', PYTHONUTF8: '1' },
    })
    const answers = createInterface({ input: child.stdout })[Symbol.asyncIterator]()
    for (let job = waiting.shift(); job; job = waiting.shift()) {
      child.stdin.write(`${JSON.stringify(job)}\n`)
      const answer = await answers.next()
      if (answer.done) throw new Error(`${worker}.py stopped at ${JSON.stringify(job)}`)
      onAnswer?.(job, JSON.parse(answer.value))
      done += 1
      if (done % Math.ceil(jobs.length / PROGRESS_LINES) === 0 || done === jobs.length) {
        const minutes = (((Date.now() - started) / done) * (jobs.length - done)) / 60_000
        console.error(`${done}/${jobs.length}, about ${Math.ceil(minutes)} min left`)
      }
    }
    child.stdin.end()
  }

  await Promise.all(Array.from({ length: Math.min(count, jobs.length) }, work))
}

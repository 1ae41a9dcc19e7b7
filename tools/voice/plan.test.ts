import { clipFile, clipName } from '../../packages/curriculum/src'
import { clipsToMake, compareClips } from './plan'

test('a corrected text lacks a clip, and its old clip is an orphan', () => {
  expect(compareClips(['Ape.', 'Città.'], ['Ape.', 'Citta.'].map(clipFile))).toEqual({
    missing: ['Città.'],
    orphans: [clipFile('Citta.')],
  })
})

test('missing clips are made first, then changed ones, and the rest are left', () => {
  const clips = ['same', 'changed', 'deleted', 'unlisted'].map((text) => ({ text, fingerprint: 'new' }))
  const manifest = { [clipName('same')]: 'new', [clipName('changed')]: 'old', [clipName('deleted')]: 'new' }
  const made = clipsToMake(clips, ['same', 'changed', 'unlisted'].map(clipFile), manifest)
  expect(made.map(({ text }) => text)).toEqual(['deleted', 'changed', 'unlisted'])
})

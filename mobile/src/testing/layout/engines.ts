// Node loads these itself. Jest would pick their browser builds, and can't run Yoga's, which is an ES module.
const load = process.getBuiltinModule('module').createRequire(__filename)

export const fontkit = load('fontkit')
export const { LineBreaker } = load('linebreak')
export const yoga = load('yoga-layout/load')

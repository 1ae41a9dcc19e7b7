// Jest would put prepare.ts through the phone's Babel settings, so it runs in a process of its own.
const { execFileSync } = require('node:child_process')

module.exports = () => {
  execFileSync(process.execPath, [require.resolve('tsx/cli'), require.resolve('./prepare.ts')], {
    stdio: 'inherit',
  })
}

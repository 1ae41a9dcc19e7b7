import AxeBuilder from '@axe-core/playwright'
import { readFileSync } from 'node:fs'
import { expect, test } from './app'

const ID = 'g4-adverbs-2'
const PREVIEW = `/worksheet/${ID}`

const listed = (app) => app.page.locator('[data-testid^="worksheet-"]')
const pages = (app) => app.id('worksheet-preview').locator('canvas')
const violations = async ({ page }) => (await new AxeBuilder({ page }).analyze()).violations

/** The share of a canvas that is dark. */
function inkOf(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  return data.filter((value, index) => index % 4 === 0 && value < 100).length / (data.length / 4)
}

test("the filters start from the profile's grade, narrow the list and outlast a preview", async ({ app }) => {
  await app.openWith({ profiles: [{ grade: 3 }] })
  await app.tap('tab-worksheets')
  await expect(app.id('filter-grade-3')).toHaveAttribute('aria-pressed', 'true')
  await expect(listed(app)).toHaveCount(39)
  await app.tap('filter-grade-4', 'filter-difficulty-2')
  await expect(listed(app)).toHaveCount(11)
  await app.tap('filter-topic', 'filter-topic-g4-adverbs')
  await expect(listed(app)).toHaveCount(1)
  await app.tap(`worksheet-${ID}`, 'back')
  await expect(app.id(`worksheet-${ID}`)).toBeVisible()
  await expect(listed(app)).toHaveCount(1)
  await app.tap('filter-grade-1', 'filter-difficulty-all')
  await expect(listed(app)).toHaveCount(24)
})

test('a grade 4 sheet is drawn, and Share/Save downloads the bundled file', async ({ app }) => {
  const viewerFiles = []
  app.page.on('request', (request) => request.url().includes('/pdfjs/') && viewerFiles.push(request.url()))
  await app.openWith({}, '/worksheets')
  await app.tap('filter-grade-4')
  expect(viewerFiles).toEqual([])
  await app.tap(`worksheet-${ID}`)
  await expect(pages(app)).toHaveCount(3)
  const ink = await pages(app).first().evaluate(inkOf)
  expect(ink > 0.01 && ink < 0.2).toBe(true)
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('worksheet-share')])
  expect(download.suggestedFilename()).toBe(`${ID}.pdf`)
  expect(readFileSync(await download.path()).equals(readFileSync(`mobile/assets/worksheets/${ID}.pdf`))).toBe(
    true,
  )
})

test("Print puts the sheet's three pages on paper and nothing of the app", async ({ app }) => {
  await app.page.addInitScript(() => (window.print = () => (window.printed = true)))
  await app.openWith({}, PREVIEW)
  await app.tap('worksheet-print')
  await expect.poll(() => app.page.evaluate(() => window.printed)).toBe(true)
  const paper = (await app.page.pdf({ preferCSSPageSize: true })).toString('latin1')
  expect(paper.match(/\/Type \/Page\b/g)).toHaveLength(3)
  expect(paper.match(/\/Subtype \/Image/g).length).toBeGreaterThanOrEqual(3)
  expect(paper).not.toContain('/Type /Font')
  await app.tap('back')
  await expect(app.page.locator('#printout')).toHaveCount(0)
})

test('both screens suit a screen reader and a keyboard', async ({ app }) => {
  await app.openWith({ profiles: [{ grade: 4 }] }, '/worksheets')
  await app.id(`worksheet-${ID}`).waitFor()
  expect(await violations(app)).toEqual([])
  await app.id(`worksheet-${ID}`).press('Enter')
  const page = (number) => app.page.getByRole('region', { name: `Worksheet preview, ${number} of 3` })
  await expect(page(1)).toContainText('La lumaca avanza lentamente')
  expect(await violations(app)).toEqual([])
  await page(2).press('Tab')
  await expect(page(3)).toBeFocused()
  await expect(page(3)).toBeInViewport()
})

for (const [missing, address] of [
  ['sheet', `**/${ID}.pdf`],
  ['viewer', /pdfjs\/pdf\.js/],
]) {
  test(`a ${missing} that did not load can be tried again`, async ({ app }) => {
    await app.page.route(address, (route) => route.fulfill({ contentType: 'text/html', body: '<p>' }), {
      times: 1,
    })
    await app.openWith({}, PREVIEW)
    await expect(app.id('sheet-problem')).toHaveText('The worksheet did not open.')
    await app.tap('sheet-retry')
    await expect(pages(app)).toHaveCount(3)
  })
}

test('an unknown sheet leads Home', async ({ app }) => {
  await app.openWith({}, '/worksheet/g4-adverbs-9')
  await expect(app.id('home-greeting')).toBeVisible()
})

import AxeBuilder from '@axe-core/playwright'
import { PDFDocument } from '@cantoo/pdf-lib'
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

/** The bytes that draw each page of a PDF. */
async function drawingsOf(file) {
  const pdf = await PDFDocument.load(file)
  return pdf.getPages().map(({ node }) => Buffer.from(node.Contents().getContents()))
}

test("the filters start from the profile's grade, narrow the list and outlast a preview", async ({ app }) => {
  await app.openWith({ profiles: [{ grade: 3 }] })
  await app.tap('tab-worksheets')
  await expect(app.id('filter-grade-3')).toHaveAttribute('aria-pressed', 'true')
  await expect(listed(app)).toHaveCount(45)
  await app.tap('filter-grade-4', 'filter-difficulty-2')
  await expect(listed(app)).toHaveCount(12)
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

test("without answers, Print and Share/Save give the pupil's two pages and nothing of the key", async ({
  app,
}) => {
  await app.page.addInitScript(() => (window.print = () => (window.printed = true)))
  await app.openWith({}, PREVIEW)
  await expect(pages(app)).toHaveCount(3)
  await app.tap('sheet-without-key')
  const library = app.page.waitForRequest(/_expo\/static\/js/)
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('worksheet-share')])
  await library
  expect(download.suggestedFilename()).toBe(`${ID}-senza-soluzioni.pdf`)
  const [whole, copy] = [`mobile/assets/worksheets/${ID}.pdf`, await download.path()].map((file) =>
    readFileSync(file),
  )
  const [first, second, key] = await drawingsOf(whole)
  expect(await drawingsOf(copy)).toEqual([first, second])
  expect([whole.includes(key), copy.includes(key)]).toEqual([true, false])

  await app.tap('worksheet-print')
  await expect.poll(() => app.page.evaluate(() => window.printed)).toBe(true)
  const paper = (await app.page.pdf({ preferCSSPageSize: true })).toString('latin1')
  expect(paper.match(/\/Type \/Page\b/g)).toHaveLength(2)
})

test('Print shows that it is at work, and does not open after Back', async ({ app }) => {
  await app.page.addInitScript(() => (window.print = () => (window.printed = true)))
  await app.openWith({}, PREVIEW)
  await expect(pages(app)).toHaveCount(3)
  const sheetRequest = new Promise((resolve) => app.page.route(`**/${ID}.pdf`, resolve, { times: 1 }))
  await app.tap('worksheet-print')
  await expect(app.id('sheet-printing')).toHaveText('Getting ready to print…')
  await app.tap('back')
  // The viewer's worker ends when the last page is drawn.
  const drawn = app.page.waitForEvent('worker').then((worker) => worker.waitForEvent('close'))
  await (await sheetRequest).continue()
  await drawn
  expect(await app.page.evaluate(() => window.printed)).toBeUndefined()
  await expect(app.page.locator('#printout')).toHaveCount(0)
})

test('a Print that fails says so in plain words', async ({ app }) => {
  await app.openWith({}, PREVIEW)
  await expect(pages(app)).toHaveCount(3)
  await app.page.route(`**/${ID}.pdf`, (route) => route.abort())
  await app.tap('worksheet-print')
  await expect(app.id('sheet-problem')).toHaveText(
    'Printing did not start. You can still save the worksheet.',
  )
  await expect(app.id('sheet-printing')).toHaveCount(0)
})

test("the list keeps its place after Back, the app's or the browser's", async ({ app }) => {
  await app.openWith({ profiles: [{ grade: 3 }] }, '/worksheets')
  const sheet = 'worksheet-g3-pronouns-2'
  await app.id(sheet).evaluate((button) => button.scrollIntoView({ block: 'center' }))
  const place = await app.middleOf(sheet)
  for (const back of [() => app.tap('back'), () => app.page.goBack()]) {
    await app.tap(sheet)
    await expect(pages(app)).toHaveCount(3)
    await back()
    await expect(app.id(sheet)).toBeVisible()
    // Playwright scrolls when it has to try a tap again, so the double-tap guard must be over.
    await expect(app.id(sheet)).toBeEnabled()
    expect(await app.middleOf(sheet)).toEqual(place)
  }
})

test('both screens suit a screen reader and a keyboard', async ({ app }) => {
  await app.openWith({ profiles: [{ grade: 4 }] }, '/worksheets')
  await app.id(`worksheet-${ID}`).waitFor()
  expect(await violations(app)).toEqual([])
  await app.id(`worksheet-${ID}`).press('Enter')
  const page = (number) => app.page.getByRole('region', { name: `Worksheet preview, ${number} of 3` })
  await expect(page(1)).toContainText("L'avverbio dice come, quando")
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

import { createTestContext, seedRecording } from '#test/support/test-context.js'

let context, device, categories

beforeEach(async () => {
  ({ context, device } = await createTestContext())
  categories = context.categories
})

const getId = name => categories.findCategoryByName(name).id
const listNames = () => categories.listCategories().map(category => category.name)
const listDefaultNames = () => categories.listCategories().filter(category => category.isDefaultTarget).map(category => category.name)

test.each(['MÚSICA', 'música ', 'Mu\u0301sica'])('%j is a duplicate of Música', name => {
  categories.addCategory('Música')
  expect(() => categories.addCategory(name)).toThrow('A category named “Música” already exists.')
})

test('names that differ in an accent are not duplicates', () => {
  categories.addCategory('Músic')
  expect(listNames()).toEqual(['Work', 'Music', 'Memo', 'Músic'])
})

test('a rename to another category’s name is refused', () => {
  expect(() => categories.renameCategory(getId('Work'), 'memo')).toThrow('already exists')
})

test('a rename may change only the case', () => {
  categories.renameCategory(getId('Work'), 'WORK')
  expect(listNames()[0]).toBe('WORK')
})

test('a new order survives a relaunch', async () => {
  categories.reorderCategories(['Memo', 'Work', 'Music'].map(getId))
  categories = (await createTestContext({ device })).context.categories
  expect(listNames()).toEqual(['Memo', 'Work', 'Music'])
})

test('choosing a default target leaves exactly one', () => {
  categories.setDefaultCategory(getId('Memo'))
  expect(listDefaultNames()).toEqual(['Memo'])
})

describe('deleting', () => {
  test('the target inherits the default role', () => {
    categories.deleteCategory(getId('Work'), getId('Memo'))
    expect(listDefaultNames()).toEqual(['Memo'])
  })

  test('the default target takes over from the last used category', () => {
    context.settings.updateSettings({ lastCategoryId: getId('Memo') })
    categories.deleteCategory(getId('Memo'), getId('Music'))
    expect(context.settings.getSettings().lastCategoryId).toBe(getId('Work'))
  })

  test('a recording that is not saved yet moves too', () => {
    const { id } = seedRecording(context, { status: 'capturing', categoryId: getId('Memo') })
    categories.deleteCategory(getId('Memo'), getId('Music'))
    expect(context.recordings.getRecording(id).categoryId).toBe(getId('Music'))
  })

  test('the last category is refused', () => {
    categories.deleteCategory(getId('Work'), getId('Memo'))
    categories.deleteCategory(getId('Music'), getId('Memo'))
    expect(() => categories.deleteCategory(getId('Memo'), null)).toThrow('the last one can’t be deleted')
  })

  test('a failed commit changes nothing', () => {
    seedRecording(context)
    const categoriesBefore = categories.listCategories()
    device.storage.setAvailableBytes(0)
    expect(() => categories.deleteCategory(getId('Work'), getId('Memo'))).toThrow('full')
    expect(categories.listCategories()).toEqual(categoriesBefore)
  })
})

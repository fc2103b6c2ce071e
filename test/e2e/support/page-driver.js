// Steps on the simulator's page, outside the phones.

export const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click()
export const getCard = (page, name) => page.getByRole('region', { name, exact: true })
export const waitForGuide = (page, text) => page.getByRole('status').getByText(text).waitFor()

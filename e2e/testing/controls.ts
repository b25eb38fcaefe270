/** A string is the button's whole label. */
export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const press = (page, name) => button(page, name).click();

/** Text on the screen in front, not on those that it covers. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

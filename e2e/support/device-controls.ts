/** Opens the preview's device controls, taps the button `name`, such as "At the site", and closes them. */
export async function selectDeviceControl(page, name) {
  const controls = page.locator('#device-controls');
  await controls.getByText('Device controls').tap();
  await controls.getByRole('button', { name }).tap();
  await controls.getByText('Device controls').tap();
}

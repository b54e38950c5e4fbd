import { tapButton } from './actions.ts';
import { createTouchInput, getCenter } from './touch.ts';

export function getBlock(page, name) {
  return page.getByRole('button', { name });
}

export async function openTomorrowsBoard(openApp, user) {
  const page = await openApp(user);
  await tapButton(page, 'Next day');
  return page;
}

/** Long-presses `block` and moves it to the row labelled `rowTitle`. The finger stays down. */
export async function dragToRow(page, block, rowTitle) {
  const touch = await createTouchInput(page);
  await touch.pressAndHold(await getCenter(block));
  const { y } = await getCenter(page.getByText(rowTitle, { exact: true }));
  await touch.moveFinger({ y });
  return touch;
}

import { pressButton } from './actions';
import { launchApp } from './phone';

/** `user` must be a dispatcher, whose first tab is the board. */
export async function openTomorrowsBoard(user) {
  const phone = await launchApp(user);
  await pressButton('Next day');
  return phone;
}

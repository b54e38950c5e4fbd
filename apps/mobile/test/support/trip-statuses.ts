import { enterText, openMenuItem, pressButton } from './actions';
import { launchApp } from './phone';

export async function openStatusEditor(admin) {
  const phone = await launchApp(admin);
  await openMenuItem('Setup');
  await pressButton(/Trip statuses/);
  return phone;
}

export async function addStatus(name) {
  await pressButton('Add status');
  await enterText('Name', name);
  await pressButton('Done');
}

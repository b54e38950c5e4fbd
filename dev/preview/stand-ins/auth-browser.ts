import type { AuthBrowser } from '@pourpace/mobile/src/device/auth-browser';
import { createProofKey } from '@pourpace/mobile/src/device/native/proof-key';

const REDIRECT_URI = `${location.origin}/sign-on.html`;

/** Shows `url` in a frame, whose address becomes readable once it is back on the preview's origin. */
function openAuthSession(url: string): Promise<string | null> {
  const dialog = document.createElement('dialog');
  const frame = Object.assign(document.createElement('iframe'), { src: url, title: 'Company sign-on' });
  const cancelButton = Object.assign(document.createElement('button'), { textContent: 'Cancel' });
  frame.style.cssText = 'display: block; width: 280px; height: 440px; margin-bottom: 12px; border: 0';
  frame.onload = () => {
    if (frame.contentDocument?.URL.startsWith(REDIRECT_URI)) dialog.close(frame.contentDocument.URL);
  };
  cancelButton.onclick = () => dialog.close();
  dialog.append(frame, cancelButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    };
  });
}

export const popupAuthBrowser: AuthBrowser = { redirectUri: REDIRECT_URI, createProofKey, openAuthSession };

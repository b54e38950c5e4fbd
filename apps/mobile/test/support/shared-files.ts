import { waitFor } from '@testing-library/react-native';

/** The first file that the app passes to the share sheet, with its bytes decoded as `text`. */
export async function waitForSharedFile({ device }) {
  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  const [{ bytes, ...file }] = device.files.shareFile.mock.calls[0];
  return { ...file, text: Buffer.from(bytes).toString() };
}

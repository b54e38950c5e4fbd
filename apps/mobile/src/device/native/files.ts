import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../files';

const A4_POINTS = { width: 595, height: 842 };
const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const expoFiles: FileService = {
  async shareFile({ name, type, bytes }) {
    const file = new File(getSharedDirectory(), `${name.replace(/[^\w.-]+/g, '-')}.${type}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, SHARE_OPTIONS[type]);
  },
  async renderPdf(html) {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
  async pickFile() {
    // No type filter: Android file providers label CSV files with many MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

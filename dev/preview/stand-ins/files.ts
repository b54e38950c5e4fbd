import type { FileService } from '@pourpace/mobile/src/device/files';

const PDF_SIGNATURE = '%PDF';

/** Sharing downloads the file. A browser cannot render a PDF, so `renderPdf` passes the HTML on, to be saved as HTML. */
export const browserFiles: FileService = {
  async shareFile({ name, type, bytes }) {
    const isHtml = type === 'pdf' && !new TextDecoder().decode(bytes).startsWith(PDF_SIGNATURE);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes]));
    link.download = `${name}.${isHtml ? 'html' : type}`;
    link.click();
  },
  renderPdf: async (html) => new TextEncoder().encode(html),
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
      : null;
  },
  deleteSharedFiles: async () => undefined,
};

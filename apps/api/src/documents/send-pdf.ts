import type { Response } from 'express';

export interface PdfFile {
  /** Without an extension. */
  name: string;
  content: Buffer;
}

export function sendPdf(response: Response, { name, content }: PdfFile): void {
  response.attachment(`${name}.pdf`).send(content);
}

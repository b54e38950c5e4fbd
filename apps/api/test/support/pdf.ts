import type { Test } from 'supertest';
import { extractText } from 'unpdf';
import { getBody } from './api-client.ts';

/** The text of each page of a downloaded PDF, with line breaks as spaces. */
export async function readPdfPages(request: Test): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(await getBody<Buffer>(request)));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

import { END_MESSAGE, sendDocument } from './pdfViewerMessages';

it('sends a large document as chunks that decode separately', () => {
  const bytes = Buffer.alloc(2_000_000, 'report');
  const messages: string[] = [];

  sendDocument(bytes.toString('base64'), message => messages.push(message));

  expect(messages.pop()).toBe(END_MESSAGE);
  const chunks = messages.map(message => Buffer.from(message, 'base64'));
  expect(chunks).toHaveLength(3);
  expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
});

/** Appends a recognised segment to `text`, with one space between them unless `text` ends in white space. */
export function appendTranscript(text: string, transcript: string): string {
  const segment = transcript.trim();
  const needsSpace = segment !== '' && /\S$/.test(text);
  return needsSpace ? `${text} ${segment}` : text + segment;
}

/** Reports invalid content sources. Each message starts with the file path and names the field. */
export class ContentError extends Error {
  constructor(readonly messages: string[]) {
    super(messages.join('\n'));
  }
}

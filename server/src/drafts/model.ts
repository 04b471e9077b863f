export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  messages: ChatMessage[];
  /** The JSON Schema that the answer should follow. */
  answerSchema: object;
  signal: AbortSignal;
}

export interface Model {
  /** Who receives the notes; the app names them when it asks for consent. */
  provider: string;
  /** The text of a whole answer. Rejects on anything else, and as soon as `signal` aborts. */
  complete(request: ModelRequest): Promise<string>;
}

/** Its message is logged, so it never quotes the note or the provider's reply. */
export class ModelError extends Error {}

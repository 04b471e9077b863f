import { Agent, request } from 'undici';
import { z } from 'zod';
import { ModelError, type Model, type ModelRequest } from '../src/drafts/model';

const REPLY_BYTES = 256 * 1024;
/** Room for a draft of the longest note, and for a reasoning model's thinking. */
const ANSWER_TOKENS = 4096;

export const LENGTH_FIELDS = ['max_completion_tokens', 'max_tokens'] as const;

export interface ChatSettings {
  /** Up to and including `/v1`. */
  url: string;
  name: string;
  key?: string;
  provider?: string;
  lengthField?: (typeof LENGTH_FIELDS)[number];
}

const choiceSchema = z.object({
  finish_reason: z.string().regex(/^\w{1,30}$/),
  message: z.object({
    content: z.string().nullish(),
    refusal: z.string().nullish(),
  }),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

function answerIn(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new ModelError('The reply is not a chat completion.');
  const { finish_reason, message } = choice;
  if (finish_reason !== 'stop') {
    throw new ModelError(`The answer ended early: ${finish_reason}.`);
  }
  if (message.refusal || !message.content) {
    throw new ModelError('The model declined to answer.');
  }
  return message.content;
}

/** Any server that speaks the chat-completions protocol. */
export function createChatModel({
  url,
  name,
  key,
  provider = new URL(url).hostname,
  lengthField = 'max_completion_tokens',
}: ChatSettings): Model {
  const endpoint = new URL(url);
  endpoint.pathname = endpoint.pathname.replace(/\/*$/, '/chat/completions');
  const dispatcher = new Agent({ maxResponseSize: REPLY_BYTES });

  async function post({
    messages,
    answerSchema,
    signal,
  }: ModelRequest): Promise<unknown> {
    const { statusCode, body } = await request(endpoint, {
      method: 'POST',
      dispatcher,
      signal,
      headers: {
        'content-type': 'application/json',
        ...(key && { authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify({
        model: name,
        messages,
        [lengthField]: ANSWER_TOKENS,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: answerSchema },
        },
      }),
    });
    if (statusCode === 200) return body.json();
    await body.dump();
    throw new ModelError(`The provider answered ${statusCode}.`);
  }

  return {
    provider,
    complete: call =>
      post(call).then(answerIn, (error: NodeJS.ErrnoException) => {
        if (error instanceof ModelError) throw error;
        // Only the kind is passed on: a parser's message quotes the reply.
        const kind = typeof error.code === 'string' ? error.code : error.name;
        throw new ModelError(`The call failed: ${kind}.`);
      }),
  };
}

/** One call to a vision model, in the OpenAI-compatible form that llama.cpp and Ollama serve. */

import { z } from 'zod';

import type { Settings } from '../settings';
import { createStandIn } from './stand-in';

export interface Question {
  instructions: string;
  prompt: string;
  jpeg: Buffer;
}

export interface Model {
  isStandIn: boolean;
  /** Rejects unless the model gave a whole answer. */
  ask(question: Question): Promise<string>;
}

/** Bangla costs several tokens a letter, and a thinking model spends more before it answers. */
const MAX_TOKENS = 4096;

const REASON_LENGTH = 200;

const failure = z.object({ error: z.object({ message: z.string() }) });
const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Such as a model that cannot see. After a colon, llama.cpp may quote what it wrote of the photo. */
async function reasonOf(response: Response): Promise<string> {
  const { data } = failure.safeParse(await response.json().catch(() => null));
  return data?.error.message.split(': ')[0]?.slice(0, REASON_LENGTH) ?? '';
}

export function connectModel({
  AI_BASE_URL,
  AI_MODEL,
  AI_API_KEY,
  AI_TIMEOUT_SECONDS,
}: Settings): Model {
  const standIn = AI_BASE_URL ? undefined : createStandIn();
  const send = standIn
    ? (call: RequestInit) => standIn.answer(String(call.body))
    : (call: RequestInit) => fetch(`${AI_BASE_URL}/chat/completions`, call);

  async function ask({ instructions, prompt, jpeg }: Question): Promise<string> {
    const image = {
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
    };
    const response = await send({
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(AI_API_KEY && { authorization: `Bearer ${AI_API_KEY}` }),
      },
      body: JSON.stringify({
        model: AI_MODEL,
        max_tokens: MAX_TOKENS,
        stream: false,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: [{ type: 'text', text: prompt }, image] },
        ],
      }),
      // A photo goes only where the setting says.
      redirect: 'error',
      signal: AbortSignal.timeout(AI_TIMEOUT_SECONDS * 1000),
    });
    if (!response.ok)
      throw new Error(
        `The model answered with status ${response.status}. ${await reasonOf(response)}`,
      );
    const [choice] = completion.parse(await response.json()).choices;
    if (!choice || choice.message.refusal) throw new Error('The model declined.');
    const ending = choice.finish_reason ?? 'stop';
    if (ending !== 'stop') throw new Error(`The model's answer ended early: ${ending}.`);
    return choice.message.content ?? '';
  }

  return { isStandIn: standIn !== undefined, ask };
}

/** Turns whatever was thrown into `{code, message}`. */

import { errorStatus, type ErrorCode } from '@family/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { Refusal } from '../infra/refusal';

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const OUT_OF_REACH =
  /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|SQLITE_BUSY|57P0\d|08\d{3})$/;

const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(errorStatus, text);

function invalidField(field: string, message = 'is not valid'): Refusal {
  return isErrorCode(message)
    ? new Refusal(message, `${field}: ${message.replaceAll('_', ' ')}`)
    : new Refusal('invalid_request', `${field || 'request'}: ${message}`);
}

function asRefusal(error: FastifyError | Refusal | ZodError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    return invalidField(error.issues[0]?.path.join('/') ?? '', error.issues[0]?.message);
  }
  const { validation: [issue] = [], statusCode = 500, code = '' } = error;
  if (issue) return invalidField(issue.instancePath.slice(1), issue.message);
  if (statusCode === 404) return new Refusal('not_found', 'There is nothing at this address.');
  if (statusCode === 413) return new Refusal('too_large', error.message);
  if (statusCode === 429) return new Refusal('too_many_attempts', error.message);
  if (statusCode < 500) return new Refusal('invalid_request', error.message);
  if (OUT_OF_SPACE.test(code)) return new Refusal('storage_full', 'The server is out of space.');
  if (OUT_OF_REACH.test(code))
    return new Refusal('unavailable', 'The server cannot reach its data.');
  return new Refusal('internal', 'The server failed. Try again.');
}

/** A database error's other fields can quote a whole row, story included. */
export function loggableError(error: FastifyError): {
  type: string;
  message: string;
  stack: string;
  code: string;
} {
  return { type: error.name, message: error.message, stack: error.stack ?? '', code: error.code };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, photo } = asRefusal(error);
  const status = errorStatus[code];
  if (status >= 500 && !(error instanceof Refusal)) request.log.error({ err: error, req: request });
  void reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, photo });
}

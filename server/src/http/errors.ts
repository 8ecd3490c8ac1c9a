import { HTTP_STATUS, type ErrorReply } from "@townmend/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal } from "../refusal";

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return new Refusal("invalid", `${field}: ${issue.message}`);
  }

  const status = error.statusCode ?? HTTP_STATUS.internal;
  if (status === HTTP_STATUS.too_large)
    return new Refusal("too_large", "The request is too large.");
  if (status < HTTP_STATUS.internal) return new Refusal("invalid", error.message);
  return new Refusal("internal", "Something went wrong on our side. Try again shortly.");
}

/** Answers any failure as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = toRefusal(error);
  if (HTTP_STATUS[code] >= HTTP_STATUS.internal) request.log.error(error);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply
    .code(HTTP_STATUS[code])
    .type("application/json")
    .send({ code, message } satisfies ErrorReply);
}

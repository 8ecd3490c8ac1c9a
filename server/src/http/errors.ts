import { maxHeaderSize, STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { HTTP_STATUS, type ErrorReply } from "@townmend/core";
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal } from "../refusal";

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return new Refusal("invalid", `${field}: ${issue.message}`);
  }

  const status = error.statusCode ?? HTTP_STATUS.internal;
  if (status === HTTP_STATUS.too_large) {
    return new Refusal(
      "too_large",
      `The body is larger than ${request.routeOptions.bodyLimit / 1024} KB.`,
    );
  }
  if (status < HTTP_STATUS.internal) return new Refusal("invalid", error.message);
  return new Refusal("internal", "Something went wrong on our side. Try again shortly.");
}

/** Answers any failure as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = toRefusal(error, request);
  if (HTTP_STATUS[code] >= HTTP_STATUS.internal) request.log.error(error);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply
    .code(HTTP_STATUS[code])
    .type("application/json")
    .send({ code, message } satisfies ErrorReply);
}

const UNREADABLE_REQUESTS: Partial<Record<string, ErrorReply>> = {
  HPE_HEADER_OVERFLOW: {
    code: "too_large",
    message: `The address and headers are larger than ${maxHeaderSize / 1024} KB.`,
  },
  ERR_HTTP_REQUEST_TIMEOUT: {
    code: "unavailable",
    message: "The request took too long to arrive. Try again.",
  },
};

/** Answers what never became a request, for which there is only the bare connection. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  const reply = UNREADABLE_REQUESTS[error.code] ?? {
    code: "invalid",
    message: "The request is not valid HTTP.",
  };
  const status = HTTP_STATUS[reply.code];
  const body = JSON.stringify(reply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "connection: close",
    "content-type: application/json",
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, "", body].join("\r\n"));
  socket.destroy();
}

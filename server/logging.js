// Both serializers are allowlists. A URL, a header, a client's IP address and the `detail` of a
// PostgreSQL error can each hold personal data or a credential.

function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

function serializeError({ name, code, message, stack, cause }) {
  return { type: name, code, message, stack, cause: cause && serializeError(cause) };
}

export function createLoggerOptions(level) {
  return { level, serializers: { req: serializeRequest, err: serializeError } };
}

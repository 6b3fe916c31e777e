export function buildSuccess(data, meta = undefined) {
  return { status: true, message: 'OK', data, meta };
}

export function sendRefusal(reply, statusCode, message, code = undefined) {
  return reply.code(statusCode).send({ status: false, message, code });
}

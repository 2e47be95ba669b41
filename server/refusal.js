/** An error that Fastify answers with `statusCode`. Thrown inside a transaction, it also undoes it. */
export const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode });

import { DEFAULT_DATABASE_URL, environmentSchema, portSchema } from '../src/environment.ts';
import { DatabaseUnreachableError } from './databases.ts';

const { shape } = environmentSchema;

export const devEnvironmentSchema = environmentSchema
  .pick({ HOST: true, PORT: true, RATE_LIMIT_PER_MINUTE: true })
  .extend({
    DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
    PUBLIC_BASE_URL: shape.PUBLIC_BASE_URL.optional(),
    MEDIA_DIRECTORY: shape.MEDIA_DIRECTORY.default('.data/media'),
    LOG_LEVEL: shape.LOG_LEVEL.default('warn'),
    DEV_CONSOLE_PORT: portSchema.default(3001),
  });

/** A `catch` handler that reports an unreachable PostgreSQL server in one line, without a stack trace. */
export function exitIfDatabaseUnreachable(error: unknown): never {
  if (error instanceof DatabaseUnreachableError) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}

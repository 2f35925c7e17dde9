import { AppError } from '@/domain/appError';
import { type ErrorCode, NATIVE_ERROR_CODES } from '@/types/errors';

/** Keeps a code from the native module, and uses `fallbackCode` for every other failure. */
function toAppError(error: unknown, fallbackCode: ErrorCode = 'UNKNOWN'): AppError {
  if (error instanceof AppError) return error;
  const { code, message }: { code?: unknown; message?: unknown } = Object(error);
  const nativeCode = NATIVE_ERROR_CODES.find((knownCode) => knownCode === code);
  return new AppError(nativeCode ?? fallbackCode, String(message ?? error), { cause: error });
}

/** Makes `operation` reject only with an AppError. */
export function mapErrors<Arguments extends unknown[], Result>(
  operation: (...parameters: Arguments) => Promise<Result>,
  fallbackCode?: ErrorCode,
): (...parameters: Arguments) => Promise<Result> {
  return async (...parameters) => {
    try {
      return await operation(...parameters);
    } catch (error) {
      throw toAppError(error, fallbackCode);
    }
  };
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return toAppError(error).code === code;
}

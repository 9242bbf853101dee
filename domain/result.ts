/** An expected failure is a code, which a screen turns into a message. */
export type Result<TValue, TError> =
  {ok: true; value: TValue} | {ok: false; error: TError};

export const createSuccess = <TValue>(
  value: TValue,
): Result<TValue, never> => ({
  ok: true,
  value,
});

export const createFailure = <const TError>(
  error: TError,
): Result<never, TError> => ({ok: false, error});

/** User-facing messages by field name, in the order in which the form shows the fields. */
export type ValidationErrors<Values> = Partial<Record<keyof Values, string>>;

interface InvalidForm<Values> {
  isValid: false;
  errors: ValidationErrors<Values>;
}

export type FormResult<Values, Output> = { isValid: true; output: Output } | InvalidForm<Values>;

/** An empty optional field has neither a value nor an error. */
export interface FieldResult<Value> {
  value?: Value;
  error?: string;
}

export function hasErrors(errors: Record<string, string | undefined>): boolean {
  return Object.values(errors).some((message) => message !== undefined);
}

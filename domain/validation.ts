/** Why an input was refused. The UI translates `code` and interpolates the other properties. */
export type ValidationIssue =
  | {
      code:
        | 'required'
        | 'notNumber'
        | 'ambiguousSeparator'
        | 'numberTooLarge'
        | 'duplicateFolderName'
        | 'duplicateItemName'
        | 'duplicateColumn'
        | 'minimumAboveMaximum'
        | 'incompleteCoordinates';
    }
  | { code: 'tooLong' | 'belowMinimum' | 'aboveMaximum'; limit: number };

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; issue: ValidationIssue };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectValue(issue: ValidationIssue): ParseResult<never> {
  return { ok: false, issue };
}

/** Thrown for a rule that only the database can check, such as a unique name. */
export class ValidationError extends Error {
  constructor(readonly issue: ValidationIssue) {
    super(`Validation failed with code ${issue.code}`);
  }
}

/** Issues by the dotted path of their form input. */
export type FormIssues = Record<string, ValidationIssue>;

export type FormResult<Value> = { ok: true; value: Value } | { ok: false; issues: FormIssues };

/** Collects the issues of a form's inputs, so that one submission reports all of them. */
export class FormValidator {
  private readonly issues: FormIssues = {};

  /** Returns the parsed value, or null after recording its issue under `inputPath`. */
  readValue<Value>(inputPath: string, result: ParseResult<Value>): Value | null {
    if (result.ok) return result.value;
    this.addIssue(inputPath, result.issue);
    return null;
  }

  /** Keeps the first issue of each input. */
  addIssue(inputPath: string, issue: ValidationIssue): void {
    this.issues[inputPath] ??= issue;
  }

  toResult<Value>(value: Value): FormResult<Value> {
    const isValid = Object.keys(this.issues).length === 0;
    return isValid ? { ok: true, value } : { ok: false, issues: this.issues };
  }
}

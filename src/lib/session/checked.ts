export interface Question {
  title: string;
  message: string;
  /** The answer that goes on. */
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Refusal {
  kind: 'refused';
  message: string;
}

/** A request that has been looked at. Nothing happens until `proceed`, after every question is answered. */
export type Checked<Result = void, Asked = Question> =
  Refusal | { kind: 'ready'; questions: readonly Asked[]; proceed(): Promise<Result> };

export function refused(message: string): Refusal {
  return { kind: 'refused', message };
}

export function ready<Result, Asked = Question>(
  questions: readonly (Asked | null | false)[],
  proceed: () => Promise<Result>,
): Checked<Result, Asked> {
  const asked = questions.filter((question): question is Asked => Boolean(question));
  return { kind: 'ready', questions: asked, proceed };
}

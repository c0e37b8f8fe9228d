/** From each wrong field's problem code to its message, for a form and for the server's refusal alike. */
export function wordProblems<Problem extends string>(
  problems: Partial<Record<string, Problem>>,
  messages: Record<Problem, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([field, problem]) => [
      field,
      messages[problem as Problem],
    ]),
  );
}

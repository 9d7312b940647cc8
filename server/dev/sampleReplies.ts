import type { AssistantOutput, AssistantRequest } from '../src/chat/assistant';

const SAMPLE_NOTICE = 'This is a sample reply from the development server.';

const TASK_LIST_TEXT = `Here is a plan in working order. Electrical and plumbing work usually needs a **permit** and a **licensed trade**, so check your local rules first.`;

const SUGGESTIONS = [
  { title: 'Apply for permits', kind: 'task', budget: 250 },
  { title: 'Dust sheets and floor protection', kind: 'material', budget: 60 },
  { title: 'Remove old fittings', kind: 'task', budget: 600 },
  { title: 'Rough in wiring and plumbing', kind: 'task', budget: 1_800 },
  { title: 'Primer and wall paint', kind: 'material', budget: 180 },
  { title: 'Patch and paint the walls', kind: 'task', budget: 750 },
];

const BUDGET_ADVICE = `1. Keep 10 to 20% aside for surprises.
2. Get three written quotes for the largest jobs.
3. If you need to save, change the finishes before the wiring or plumbing.`;

const DESIGN_IDEAS_TEXT = `Three directions to try:

- **Warm and natural:** oak, off-white walls and brass handles.
- **Bright and simple:** pale surfaces, hidden storage and layered lighting.
- **One bold accent:** deep green or navy against plain tiles.

Look at swatches in the room, by day and at night, before you order.`;

const GENERAL_TEXT = `Most renovations go in this order:

1. Plan, price and get permits.
2. Strip out, then do the structure, wiring and plumbing.
3. Close the walls, fit and decorate.`;

function describeBudget({ currency, project }: AssistantRequest): string {
  if (!project) return 'Ask from a project to have its figures reviewed. For any budget:';
  const variance = Number(project.variance);
  const formatAmount = (amount: number): string =>
    amount.toLocaleString('en-US', { style: 'currency', currency });
  const varianceText =
    variance > 0 ? `${formatAmount(variance)} over budget` : `${formatAmount(Math.abs(variance))} left`;
  return `${project.name} has cost ${formatAmount(Number(project.actual))} of its ${formatAmount(Number(project.budget))} budget: **${varianceText}**.`;
}

function buildOutput(paragraphs: string[], suggestions: unknown[] = []): AssistantOutput {
  return { text: [...paragraphs, SAMPLE_NOTICE].join('\n\n'), suggestions };
}

export function buildSampleReply(request: AssistantRequest): AssistantOutput {
  if (/task/i.test(request.question)) return buildOutput([TASK_LIST_TEXT], SUGGESTIONS);
  if (/budget/i.test(request.question)) return buildOutput([describeBudget(request), BUDGET_ADVICE]);
  if (/design/i.test(request.question)) return buildOutput([DESIGN_IDEAS_TEXT]);
  return buildOutput([GENERAL_TEXT]);
}

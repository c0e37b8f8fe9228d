import { eachMonth } from '@finance-habit/core/calendar';

/**
 * January to 15 June 2026. Groceries of 1,000 and an unknown landlord's 912.40 make a usual month of 1,912.40,
 * and an unknown investment platform adds 1,000 to it.
 */
export function unclearStatement(...more: string[]): string {
  const lines = eachMonth('2026-01', '2026-06').flatMap((month) => [
    `${month}-01,NORTHFIELD PAYROLL,3200.00`,
    `${month}-14,ZORVEX,-912.40`,
    `${month}-02,SAFEWAY 1180,-61.10`,
    `${month}-09,SAFEWAY 1180,-38.90`,
    `${month}-19,SAFEWAY 1180,-441.25`,
    `${month}-27,SAFEWAY 1180,-458.75`,
  ]);
  const invested = [
    '2026-03-03,QUILLONVEST,-500.00',
    '2026-04-11,QUILLONVEST,-1000.00',
    '2026-05-07,QUILLONVEST,-1500.00',
  ];
  const rows = [...lines, ...invested, ...more].filter(
    (line) => line < '2026-06-16',
  );
  return ['Date,Description,Amount', ...rows.sort()].join('\n');
}

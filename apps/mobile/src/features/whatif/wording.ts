import type { Category } from '@finance-habit/core/ledger';
import type { Catalogue, Format } from '@/i18n';
import type { NewScenario } from './edits';

export function percentText(
  percent: number,
  { whatif }: Catalogue,
  format: Format,
): string {
  if (percent === 0) return whatif.noChange;
  const size = format.percent(Math.abs(percent) / 100);
  return percent < 0 ? whatif.less(size) : whatif.more(size);
}

/** Such as "Coffee: 50% less". */
export function scenarioText(
  scenario: NewScenario,
  text: Catalogue,
  format: Format,
): string {
  const { target, targetName, changePct, weeklyAmount, currency } = scenario;
  const name = targetName ?? text.categories[target as Category];
  if (weeklyAmount === null) {
    return `${name}: ${percentText(changePct ?? 0, text, format)}`;
  }
  const { less, more, perWeek } = text.whatif;
  const size = format.money(weeklyAmount, { currency, absolute: true });
  return `${name}: ${perWeek((weeklyAmount.startsWith('-') ? less : more)(size))}`;
}

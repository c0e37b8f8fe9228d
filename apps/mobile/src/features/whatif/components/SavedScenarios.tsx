import type { ScenarioRecord } from '@finance-habit/contract';
import { monthlyChange, readChange } from '@finance-habit/core/scenarios';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  IconButton,
  ListRow,
  Row,
  RowGroup,
  showToast,
  Stack,
} from '@/shared/components';
import { useList } from '@/store';
import { targetIn, type Basis } from '../basis';
import { deleteScenario, saveScenario } from '../edits';
import { scenarioText } from '../wording';

interface SavedScenariosProps {
  /** Without one, scenarios can only be deleted. */
  basis?: Basis;
  onOpen?: (scenario: ScenarioRecord) => void;
}

export function SavedScenarios({
  basis,
  onOpen,
}: SavedScenariosProps): ReactNode {
  const text = useText();
  const format = useFormat();
  const saved = [...useList('scenarios')].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  if (saved.length === 0) return null;
  const { whatif, common } = text;

  /** Null when today's spending no longer holds its target or currency. */
  function effectOf(scenario: ScenarioRecord): string | null {
    const target = basis && targetIn(basis, scenario.scope, scenario.target);
    const change = readChange(scenario, scenario.currency);
    const isOwnCurrency = scenario.currency === basis?.currency;
    if (!target || !isOwnCurrency || typeof change === 'string') return null;
    const added = monthlyChange(target.monthly, change);
    return whatif.perMonth(format.money(added, { signed: true }));
  }

  function remove(scenario: ScenarioRecord, canUndo: boolean): void {
    deleteScenario(scenario.id);
    const undo = {
      label: common.undo,
      onPress: () => void saveScenario(scenario),
    };
    showToast(whatif.deleted, canUndo ? undo : undefined);
  }

  return (
    <RowGroup caption={whatif.savedList}>
      {saved.map((scenario) => {
        const title = scenarioText(scenario, text, format);
        const effect = effectOf(scenario);
        return (
          <Row key={scenario.id} gap={0}>
            <Stack grow>
              <ListRow
                title={title}
                description={effect ?? whatif.noSpending}
                onPress={effect ? () => onOpen?.(scenario) : undefined}
              />
            </Stack>
            <IconButton
              icon="trash-outline"
              tone="neutral"
              label={`${common.delete}: ${title}`}
              onPress={() => remove(scenario, effect !== null)}
            />
          </Row>
        );
      })}
    </RowGroup>
  );
}

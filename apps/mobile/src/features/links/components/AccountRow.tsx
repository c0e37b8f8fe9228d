import type { AccountRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Icon,
  IconTile,
  Row,
  Stack,
  Tappable,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { ACCOUNT_LOOK, SPACE } from '@/theme';

interface AccountRowProps {
  account: AccountRecord;
  /** The name over the card, which the row need not repeat. */
  linkName: string;
}

export function AccountRow({ account, linkName }: AccountRowProps): ReactNode {
  const { links, common } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { id, name, type, mask, coverage, currency, currentBalance } = account;
  const last = coverage.at(-1)?.to;
  const notes = [
    mask && `••${mask}`,
    account.closed ? links.closed : last && links.through(format.day(last)),
    coverage.length > 1 && links.gaps(coverage.length - 1),
  ];
  return (
    <Tappable onPress={() => navigator.navigate('LinkedAccount', { id })}>
      <Row gap={12} style={styles.row}>
        <IconTile {...ACCOUNT_LOOK[type]} />
        <Stack grow gap={2}>
          <Row spread wrap gap={0} style={styles.line}>
            <AppText variant="subheading" style={styles.name}>
              {name === linkName ? common.accountTypes[type] : name}
            </AppText>
            {currentBalance !== null && (
              <AppText variant="amount">
                {format.money(currentBalance, { currency })}
              </AppText>
            )}
          </Row>
          <AppText variant="small">{notes.filter(Boolean).join(' · ')}</AppText>
        </Stack>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: 12 },
  line: { columnGap: SPACE.sm },
  name: { flexShrink: 1 },
});

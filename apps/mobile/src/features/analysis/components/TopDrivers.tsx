import type { Category } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, SectionTitle } from '@/shared/components';
import { FirstFew } from '@/shared/figures';
import { CATEGORY_LOOK, type Tone } from '@/theme';
import { useSpending, type SectionProps } from '../useSpending';
import { PortionRow } from './PortionRow';
import { Ring } from './Ring';

const SPARE_TONES: readonly Tone[] = [
  'blue',
  'violet',
  'cyan',
  'orange',
  'pink',
];

/** Each category's own hue, unless a larger slice has it or it is the grey of the rest. */
function distinctTones(categories: readonly Category[]): Tone[] {
  const own = categories.map((category) => CATEGORY_LOOK[category].tone);
  const spare = SPARE_TONES.filter((tone) => !own.includes(tone));
  return own.map((tone, index) =>
    tone !== 'neutral' && own.indexOf(tone) === index
      ? tone
      : (spare.shift() ?? tone),
  );
}

export function TopDrivers({ analysis }: SectionProps): ReactNode {
  const { analysis: text, categories } = useText();
  const format = useFormat();
  const open = useSpending(analysis);
  const { drivers } = analysis;
  const top = drivers.slice(0, SPARE_TONES.length);
  const tones = distinctTones(top.map(({ key }) => key));
  const toneAt = (index: number): Tone => tones[index] ?? 'neutral';
  return (
    <Card testID="drivers">
      <SectionTitle title={text.drivers} />
      {top[0] ? (
        <Ring
          slices={top.map(({ share }, index) => ({
            share,
            tone: toneAt(index),
          }))}
        >
          <AppText variant="figure" maxFontSizeMultiplier={1.2}>
            {format.percent(top[0].share)}
          </AppText>
          <AppText
            variant="small"
            centered
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {categories[top[0].key]}
          </AppText>
        </Ring>
      ) : (
        <AppText color="hint">{text.noSpending}</AppText>
      )}
      <FirstFew items={drivers} keyOf={({ key }) => key} count={top.length}>
        {({ key, topMerchant, amount, share }, index) => (
          <PortionRow
            name={categories[key]}
            detail={topMerchant && text.ledBy(topMerchant)}
            amount={amount}
            share={share}
            icon={CATEGORY_LOOK[key].icon}
            tone={toneAt(index)}
            onPress={() => open(categories[key], { categories: [key] })}
          />
        )}
      </FirstFew>
    </Card>
  );
}

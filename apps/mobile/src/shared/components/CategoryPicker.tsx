import { SPENDING_CATEGORIES, type Category } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import {
  CATEGORY_LOOK,
  RADIUS,
  SPACE,
  tinted,
  useIsLargeText,
  usePalette,
} from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Row } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Tappable } from './Tappable';

interface CategoryPickerProps extends Omit<SheetProps, 'title'> {
  title?: string;
  /** The spending categories unless given. */
  categories?: readonly Category[];
  selected: Category | readonly Category[] | null | undefined;
  /** With `multiple`, it toggles the category and the sheet stays open. */
  onSelect: (category: Category) => void;
  multiple?: boolean;
  header?: ReactNode;
}

export function CategoryPicker({
  title,
  categories = SPENDING_CATEGORIES,
  selected,
  onSelect,
  multiple,
  ...sheet
}: CategoryPickerProps): ReactNode {
  const text = useText();
  const { green } = usePalette().tones;
  const isLargeText = useIsLargeText();
  const chosen = [selected].flat();
  return (
    <Sheet
      {...sheet}
      title={title ?? text.common.category}
      footer={
        multiple && <Button label={text.common.done} onPress={sheet.onClose} />
      }
    >
      <Row wrap gap={0} align="stretch">
        {categories.map((category) => (
          <Tappable
            key={category}
            role={multiple ? 'checkbox' : 'radio'}
            label={text.categories[category]}
            aria-checked={chosen.includes(category)}
            onPress={() => {
              onSelect(category);
              if (!multiple) sheet.onClose();
            }}
            style={[
              styles.cell,
              { width: isLargeText ? '50%' : '33.33%' },
              chosen.includes(category) && [
                tinted(green),
                { borderColor: green.mark },
              ],
            ]}
          >
            <IconTile {...CATEGORY_LOOK[category]} />
            <AppText variant="tag" centered maxFontSizeMultiplier={1.7}>
              {text.categories[category]}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});

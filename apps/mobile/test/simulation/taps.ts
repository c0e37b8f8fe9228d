import { addDays } from '@finance-habit/core/calendar';
import type { Intent } from './auditor';
import type { Device } from './device';
import type { Dice } from './dice';

/** Makes one edit as a screen would. Null when the screen holds nothing to edit. */
type Tap = (device: Device, dice: Dice) => Intent | null;

const CATEGORIES = ['dining', 'groceries', 'travel', 'health'];
const HABIT = {
  scope: 'category',
  scopeValue: 'dining',
  limitType: 'count',
  limit: '2',
  period: 'week',
};

/** From a handful, so that the two phones often edit the same one. */
function someRow(device: Device, dice: Dice) {
  const rows = device.list('transactions');
  const holds = rows.filter(({ pending }) => pending);
  const label = (row) => row.date + row.description + row.amount;
  const choice = holds.length > 0 && dice.oneIn(2) ? holds : rows.slice(0, 60);
  // Not by id, which the server draws at random.
  const newest = choice.toSorted((a, b) => label(b).localeCompare(label(a)));
  return dice.pick(newest.slice(0, 6));
}

function someRecord(device: Device, dice: Dice, list: string) {
  return dice.pick(
    device.list(list).toSorted((a, b) => a.id.localeCompare(b.id)),
  );
}

export const TAPS: Tap[] = [
  function recategorise(device, dice) {
    const row = someRow(device, dice);
    if (!row) return null;
    const userCategory = dice.pick(CATEGORIES);
    device.app.rows.markRow(row.id, { userCategory });
    return { list: 'transactions', id: row.id, fields: { userCategory } };
  },

  function exclude(device, dice) {
    const row = someRow(device, dice);
    if (!row) return null;
    const fields = { excluded: !row.excluded };
    device.app.rows.markRow(row.id, fields);
    return { list: 'transactions', id: row.id, fields };
  },

  function editGoal(device, dice) {
    const { queueEdit, todayOf } = device.app.store;
    const goal = someRecord(device, dice, 'goals');
    const id = goal && !dice.oneIn(4) ? goal.id : device.newId();
    const name = `Goal ${device.newId()}`;
    const targetDate = addDays(todayOf(device.state), 400 + dice.below(99));
    const where = { id };
    if (id !== goal?.id) {
      const body = { id, name, type: 'save', targetAmount: '900', targetDate };
      queueEdit('POST /goals', { body }, [{ insert: 'goals', record: body }]);
      return { list: 'goals', id, fields: { name, targetDate } };
    }
    if (dice.oneIn(4)) {
      queueEdit('DELETE /goals/:id', { params: where }, [
        { remove: 'goals', where },
      ]);
      return { list: 'goals', id, fields: null };
    }
    const fields = dice.oneIn(2) ? { name } : { targetDate };
    queueEdit('PATCH /goals/:id', { params: where, body: fields }, [
      { patch: 'goals', where, set: fields },
    ]);
    return { list: 'goals', id, fields };
  },

  function editHabit(device, dice) {
    const { createHabit, deleteHabit, updateHabit } = device.app.habits;
    const habit = someRecord(device, dice, 'habits');
    const name = `Habit ${device.newId()}`;
    if (!habit || dice.oneIn(4)) {
      const id = device.nextId;
      const outcome = createHabit({ ...HABIT, name });
      return { list: 'habits', id, fields: { name }, outcome };
    }
    if (dice.oneIn(4)) {
      deleteHabit(habit.id);
      return { list: 'habits', id: habit.id, fields: null };
    }
    const outcome = updateHabit(habit, { ...HABIT, name });
    return { list: 'habits', id: habit.id, fields: { name }, outcome };
  },
];

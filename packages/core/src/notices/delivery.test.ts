import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { groupBy } from '../ledger';
import { SEEDED } from '../testing';
import {
  DEFAULT_NOTICE_PREFS as NIGHT,
  deliverySlot,
  NOTICE_TYPES,
  planDelivery,
  timeOfDay,
} from '.';

const DAY = '2026-03-02';
const NEXT = '2026-03-03';
const at = (time: string, day = DAY) => ({ day, time });

describe('deliverySlot', () => {
  it.each([
    ['21:59', at('21:59')],
    ['22:00', at('08:00', NEXT)],
    ['07:59', at('08:00')],
    ['08:00', at('08:00')],
  ])('moves %s past the night', (time, slot) => {
    expect(deliverySlot(at(time), NIGHT, [])).toEqual(slot);
  });

  it('knows quiet hours within a day, and that equal times mean none', () => {
    const siesta = { quietStart: '13:00', quietEnd: '15:00' };
    expect(deliverySlot(at('14:00'), siesta, [])).toEqual(at('15:00'));
    expect(deliverySlot(at('23:00'), siesta, [])).toEqual(at('23:00'));
    const none = { quietStart: '08:00', quietEnd: '08:00' };
    expect(deliverySlot(at('03:00'), none, [])).toEqual(at('03:00'));
  });

  it('counts against the day of delivery, not the day it was raised', () => {
    expect(deliverySlot(at('12:00'), NIGHT, [DAY, DAY, DAY])).toBeNull();
    expect(deliverySlot(at('23:00'), NIGHT, [DAY, DAY, DAY])).not.toBeNull();
    expect(deliverySlot(at('23:00'), NIGHT, [NEXT, NEXT, NEXT])).toBeNull();
  });
});

describe('planDelivery', () => {
  it('gives the free slots to the most important', () => {
    const wanted = (['badge', 'compass', 'unusual'] as const).map((type) => ({
      type,
    }));
    const plan = planDelivery(wanted, at('12:00'), NIGHT, [DAY]);
    expect(plan.map(({ notice, slot }) => [notice.type, slot])).toEqual([
      ['unusual', at('12:00')],
      ['compass', at('12:00')],
      ['badge', null],
    ]);
  });

  it('never plans a fourth in a day, one in quiet hours or one in the past', () => {
    const time = fc.tuple(fc.nat(23), fc.nat(59)).map((t) => timeOfDay(...t));
    const notice = fc.record({
      type: fc.constantFrom(...NOTICE_TYPES),
      notBefore: fc.record({
        day: fc.nat(2).map((days) => addDays(DAY, days - 1)),
        time,
      }),
    });
    const quiet = fc.record({ quietStart: time, quietEnd: time });
    const minutesAfter = (start: string, end: string) =>
      (Date.parse(`${NEXT}T${end}Z`) - Date.parse(`${DAY}T${start}Z`)) %
      86_400_000;
    fc.assert(
      fc.property(fc.array(notice), time, quiet, (wanted, now, hours) => {
        const slots = planDelivery(wanted, at(now), hours, []).flatMap(
          ({ slot }) => slot ?? [],
        );
        for (const same of groupBy(slots, ({ day }) => day).values()) {
          expect(same.length).toBeLessThanOrEqual(3);
        }
        for (const slot of slots) {
          expect(slot.day + slot.time >= DAY + now).toBe(true);
          expect(
            minutesAfter(hours.quietStart, slot.time),
          ).toBeGreaterThanOrEqual(
            minutesAfter(hours.quietStart, hours.quietEnd),
          );
        }
      }),
      SEEDED,
    );
  });
});

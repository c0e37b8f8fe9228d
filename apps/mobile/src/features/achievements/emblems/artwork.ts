import type { Family } from '@finance-habit/core/achievements';
import type { Tone } from '@/theme';
import { around, circle, leaf, lobes, rays, rounded } from './geometry';

/**
 * Paths round the origin: the frame within about 46 of it, the picture within 27.
 * Each family has its own outline and its own picture, so that colour is never needed.
 */
export interface Artwork {
  tone: Tone;
  frame: string;
  /** Filled faintly, behind the rest. */
  soft?: string;
  solid?: string;
  line?: string;
  /** Thin strokes in the frame's colour, over the rest. */
  engraved?: string;
}

// prettier-ignore
export const ARTWORK: Record<Family, Artwork> = {
  // Two links of a chain.
  first_link: {
    tone: 'blue',
    frame: circle(0, 0, 42),
    line: 'M-2 -11l5 -5a9.2 9.2 0 0 1 13 13l-7 7a9.2 9.2 0 0 1 -13 0M2 11l-5 5a9.2 9.2 0 0 1 -13 -13l7 -7a9.2 9.2 0 0 1 13 0',
    soft: leaf([-12, -12], [-20, -20], 4) + leaf([12, 12], [20, 20], 4) + leaf([-16, -9], [-25, -11], 3) + leaf([16, 9], [25, 11], 3) + leaf([-9, -16], [-11, -25], 3) + leaf([9, 16], [11, 25], 3),
  },
  // A compass rose.
  on_course: {
    tone: 'green',
    frame: rounded(around(8, [49, 38]), 3.5),
    soft: rounded(around(4, [22, 7], 45), 0.5),
    solid: rounded(around(4, [29, 9]), 1),
    engraved: circle(0, 0, 2.4),
  },
  // The sun, coming up again.
  comeback: {
    tone: 'orange',
    frame: rounded(around(4, [54]), 13),
    solid: 'M-14 4a14 14 0 0 1 28 0Z',
    line: 'M-23 10H23M0 -17V-24M-14.5 -11L-18.5 -15M14.5 -11L18.5 -15M-21 0L-26 -1M21 0L26 -1',
    soft: 'M-11 16h22a2.2 2.2 0 0 1 0 4.4h-22a2.2 2.2 0 0 1 0 -4.4ZM-4 24h8a2.2 2.2 0 0 1 0 4.4h-8a2.2 2.2 0 0 1 0 -4.4Z',
  },
  // A ship's wheel.
  course_corrected: {
    tone: 'cyan',
    frame: rounded(around(8, [45], 22.5), 5),
    line: circle(0, 0, 16.5) + rays([0, 60, 120, 180, 240, 300], 5, 25),
    solid: circle(0, 0, 6.5),
    soft: circle(0, 0, 16),
    engraved: circle(0, 0, 1),
  },
  // Scales that tip the right way.
  in_the_black: {
    tone: 'neutral',
    frame: lobes(18, 40, 8),
    line: 'M0 -21V20M-9 21H9M-17 -11L17 -18',
    solid: 'M-27 7h20a10 8 0 0 1 -20 0ZM7 -1h20a10 8 0 0 1 -20 0Z',
    soft: 'M-17 -11L-27 7H-7ZM17 -18L7 -1H27Z',
  },
  // A piggy bank.
  keeper: {
    tone: 'pink',
    frame: rounded(around(4, [54], 45), 17),
    solid: 'M-21 5c0 -10 8 -16 20 -16c3 0 5 0 8 1c2 -3 5 -5 9 -5l-1 8c2 2 4 4 5 7h3a2 2 0 0 1 2 2v6a2 2 0 0 1 -2 2h-4c-1 3 -3 5 -6 7v5a2 2 0 0 1 -2 2h-4a2 2 0 0 1 -2 -2v-2h-9v2a2 2 0 0 1 -2 2h-4a2 2 0 0 1 -2 -2v-5c-4 -3 -7 -7 -7 -12Z',
    soft: circle(-4, -20, 6.5) + circle(-24, -2, 3),
    engraved: 'M-9 -5h10M12 0v.1',
  },
  // An umbrella.
  cushion: {
    tone: 'indigo',
    frame: 'M-31 -37Q0 -32 31 -37Q38 -38 37 -31Q32 0 37 31Q38 38 31 37Q0 32 -31 37Q-38 38 -37 31Q-32 0 -37 -31Q-38 -38 -31 -37Z',
    solid: 'M-25 1a25 23 0 0 1 50 0q-8.3 -7 -16.6 0q-8.4 -7 -16.8 0q-8.3 -7 -16.6 0Z',
    line: 'M0 -2V17a5 5 0 0 1 -10 0',
    engraved: 'M-2 -19Q-9 -11 -8.4 -2M2 -19Q9 -11 8.4 -2',
  },
  // A sprout on a stack of coins.
  steady_saver: {
    tone: 'teal',
    frame: 'M-37 -7a37 37 0 0 1 74 0V33q0 8 -8 8H-29q-8 0 -8 -8Z',
    solid: leaf([0, -5], [21, -24], 13) + leaf([0, 0], [-21, -15], 11) + 'M-13 8h26a3.3 3.3 0 0 1 0 6.6h-26a3.3 3.3 0 0 1 0 -6.6Z',
    soft: 'M-16 17h26a3.3 3.3 0 0 1 0 6.6h-26a3.3 3.3 0 0 1 0 -6.6Z',
    line: 'M0 8V-3L2 -7',
  },
  // A flag on a summit.
  goal_getter: {
    tone: 'red',
    frame: rounded([[0, -48], [46, -13], [29, 41], [-29, 41], [-46, -13]], 8),
    solid: rounded([[-3, -7], [17, 22], [-23, 22]], 2) + 'M-3 -28L15 -22L-3 -15Z',
    soft: rounded([[13, 3], [26, 22], [2, 22]], 2),
    line: 'M-3 -5V-26',
    engraved: 'M-11 8l4.5 3l3.5 -4l3.5 4l4.5 -3',
  },
  // Stones that have found their balance.
  new_normal: {
    tone: 'violet',
    frame: rounded(around(6, [48], 30), 7),
    solid: 'M-23 17c0 -6 10 -8 23 -8s23 2 23 8s-10 8 -23 8s-23 -2 -23 -8ZM-11 -13c-1 -4 4 -6 10 -6s11 1 11 5s-4 5.5 -10 6s-10 -1 -11 -5Z',
    soft: 'M-15 -1c0 -4 8 -5 17 -4.5s16 2.5 16 7s-8 5.5 -17 5s-16 -3 -16 -7.5Z' + circle(1, -25.5, 4.5),
  },
  // A flame.
  streak: {
    tone: 'orange',
    frame: 'M-4 -48Q0 -51 4 -48C20 -36 39 -20 39 5A39 38 0 0 1 -39 5C-39 -20 -20 -36 -4 -48Z',
    solid: 'M1 -27C3 -16 19 -9 19 7C19 15 14 21 7 24C11 18 8 12 0 4C-8 12 -11 18 -7 24C-14 21 -19 15 -19 7C-19 0 -15 -5 -12 -9C-11 -5 -9 -3 -7 -2C-7 -11 -6 -20 1 -27Z',
    soft: 'M0 11C5 16 6 19 4 22C2 25 -2 25 -4 22C-6 19 -5 16 0 11Z',
  },
  // A balloon.
  lighter_living: {
    tone: 'cyan',
    frame: lobes(6, 36, 19),
    solid: 'M0 -27C12 -27 20 -19 20 -9C20 1 10 7 6 12H-6C-10 7 -20 1 -20 -9C-20 -19 -12 -27 0 -27Z' + rounded([[-6.5, 18], [6.5, 18], [5, 27], [-5, 27]], 2),
    soft: 'M-6 12H6L5 18H-5Z',
    engraved: 'M-3 -25C-12 -15 -9 -1 -3 10M3 -25C12 -15 9 -1 3 10',
  },
  // A card, and the way its balance is going.
  debt_down: {
    tone: 'violet',
    frame: rounded([[-39, -37], [39, -37], [39, 15], [0, 48], [-39, 15]], 8),
    solid: rounded([[-21, -25], [21, -25], [21, 3], [-21, 3]], 4),
    line: 'M-10 10L0 18L10 10',
    soft: 'M-8 20L0 26.5L8 20L10 23L0 31L-10 23Z',
    engraved: 'M-22 -17H22M-22 -15H22M-15 -4h9',
  },
  // Nought per cent, on a shield.
  fee_free: {
    tone: 'blue',
    frame: 'M0 -47C11 -39 24 -36 38 -36V-2C38 22 22 38 0 47C-22 38 -38 22 -38 -2V-36C-24 -36 -11 -39 0 -47Z',
    line: 'M-21 -9a9 9 0 0 1 18 0V5a9 9 0 0 1 -18 0ZM21 -13L7 9',
    solid: circle(8.5, -10.5, 4.2) + circle(19.5, 6.5, 4.2),
    soft: rounded([[-10, 21], [0, 23], [10, 21], [0, 29]], 1),
  },
  // Scissors on a ticket.
  trimmed: {
    tone: 'amber',
    frame: 'M-37 -34H37q7 0 7 7V-9a9 9 0 0 0 0 18V27q0 7 -7 7H-37q-7 0 -7 -7V9a9 9 0 0 0 0 -18V-27q0 -7 7 -7Z',
    line: circle(-14, -12, 6.5) + circle(-14, 12, 6.5),
    solid: 'M-10 -5L-7 -10L20 11Q24 15 22 17Q16 18 10 13ZM-10 5L10 -13Q16 -18 22 -17Q24 -15 20 -11L-7 10Z',
    engraved: 'M1 0v.1',
  },
  // A pin, on a note with a turned corner.
  made_it_stick: {
    tone: 'green',
    frame: 'M-32 -38H32q6 0 6 6V12L12 38H-32q-6 0 -6 -6V-32q0 -6 6 -6Z',
    solid: rounded([[7, -26], [24, -9], [20, -5], [17, -7], [9, 2], [9, 10], [5, 14], [-16, -7], [-12, -11], [-4, -11], [5, -19], [3, -22]], 1.5),
    line: 'M-6 4L-19 17',
    soft: 'M12 32V18q0 -6 6 -6H32Z',
  },
};
